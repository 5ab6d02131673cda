import { useContracts } from '@/api/contracts.api';
import { useCountries, useCurrencies, useFxRates } from '@/api/reference.api';
import { useLeaveBalances } from '@/api/timeOff.api';

/** Loads what the expense and time off forms need, so that they can first be opened offline. */
export function OfflineDataListener(): null {
  useContracts();
  useCountries();
  useCurrencies();
  useFxRates();
  useLeaveBalances();
  return null;
}
