import { InsuranceDependentsScreen } from '@/screens/insurance/InsuranceDependentsScreen';
import { InsuranceResultScreen } from '@/screens/insurance/InsuranceResultScreen';
import { InsuranceReviewScreen } from '@/screens/insurance/InsuranceReviewScreen';
import { InsuranceScreen } from '@/screens/insurance/InsuranceScreen';

export const insuranceScreens = {
  Insurance: { screen: InsuranceScreen, linking: 'insurance' },
  InsuranceDependents: { screen: InsuranceDependentsScreen },
  InsuranceReview: { screen: InsuranceReviewScreen },
  InsuranceResult: { screen: InsuranceResultScreen },
};
