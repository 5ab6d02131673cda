import { DestinationEditScreen } from '@/screens/destinations/DestinationEditScreen';
import { DestinationFormScreen } from '@/screens/destinations/DestinationFormScreen';
import { DestinationsScreen } from '@/screens/destinations/DestinationsScreen';
import { WithdrawAmountScreen } from '@/screens/withdraw/WithdrawAmountScreen';
import { WithdrawDestinationScreen } from '@/screens/withdraw/WithdrawDestinationScreen';
import { WithdrawResultScreen } from '@/screens/withdraw/WithdrawResultScreen';
import { WithdrawReviewScreen } from '@/screens/withdraw/WithdrawReviewScreen';

export const withdrawalsScreens = {
  Destinations: { screen: DestinationsScreen, linking: 'destinations' },
  DestinationForm: { screen: DestinationFormScreen, linking: 'destinations/new' },
  DestinationEdit: { screen: DestinationEditScreen },
  Withdraw: { screen: WithdrawDestinationScreen, linking: 'withdraw' },
  WithdrawAmount: { screen: WithdrawAmountScreen },
  WithdrawReview: { screen: WithdrawReviewScreen },
  WithdrawResult: { screen: WithdrawResultScreen },
};
