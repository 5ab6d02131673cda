import { PdfScreen } from '@/screens/pdf/PdfScreen';
import { ConfirmEmailScreen } from '@/screens/work/ConfirmEmailScreen';
import { ContractDetailScreen } from '@/screens/work/ContractDetailScreen';
import { ContractsScreen } from '@/screens/work/ContractsScreen';
import { PayDetailsScreen } from '@/screens/work/PayDetailsScreen';
import { SignContractScreen } from '@/screens/work/SignContractScreen';
import { WorkScreen } from '@/screens/work/WorkScreen';

export const workTab = { Work: { screen: WorkScreen, linking: 'work' } };

export const workScreens = {
  Contracts: { screen: ContractsScreen, linking: 'contracts' },
  ContractDetail: { screen: ContractDetailScreen, linking: 'contracts/:contractId' },
  PayDetails: { screen: PayDetailsScreen, linking: 'contracts/:contractId/pay' },
  SignContract: { screen: SignContractScreen },
  ConfirmEmail: { screen: ConfirmEmailScreen, linking: 'confirm-email/:token' },
  // No deep link: its parameters choose the path that receives the session token.
  Pdf: { screen: PdfScreen },
};
