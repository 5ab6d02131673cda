import { ClosingWithdrawalScreen } from '@/screens/privacy/ClosingWithdrawalScreen';
import { DeleteDataScreen } from '@/screens/privacy/DeleteDataScreen';
import { DownloadDataScreen } from '@/screens/privacy/DownloadDataScreen';

export const privacyScreens = {
  DeleteData: { screen: DeleteDataScreen, linking: 'settings/delete' },
  ClosingWithdrawal: { screen: ClosingWithdrawalScreen },
  DownloadData: { screen: DownloadDataScreen, linking: 'settings/download' },
};
