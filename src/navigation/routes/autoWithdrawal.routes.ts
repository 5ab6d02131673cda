import { AutoWithdrawFormScreen } from '@/screens/autoWithdrawal/AutoWithdrawFormScreen';
import { AutoWithdrawScreen } from '@/screens/autoWithdrawal/AutoWithdrawScreen';

export const autoWithdrawalScreens = {
  AutoWithdraw: { screen: AutoWithdrawScreen, linking: 'auto-withdraw' },
  AutoWithdrawForm: { screen: AutoWithdrawFormScreen },
};
