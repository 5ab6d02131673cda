import { HomeScreen } from '@/screens/home/HomeScreen';
import { TransactionDetailScreen } from '@/screens/transactions/TransactionDetailScreen';
import { TransactionsScreen } from '@/screens/transactions/TransactionsScreen';

export const homeTab = { Home: { screen: HomeScreen, linking: 'home' } };

export const activityScreens = {
  Transactions: { screen: TransactionsScreen, linking: 'transactions' },
  TransactionDetail: { screen: TransactionDetailScreen, linking: 'transactions/:transactionId' },
};
