import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createElement } from 'react';

import { SignInScreen } from '@/screens/signIn/SignInScreen';
import { useAuthStore } from '@/store/auth.store';

import { InvitationGate } from './InvitationGate';
import { MainTabs } from './MainTabs';
import { activityScreens } from './routes/activity.routes';
import { autoWithdrawalScreens } from './routes/autoWithdrawal.routes';
import { cardsScreens } from './routes/cards.routes';
import { documentsScreens } from './routes/documents.routes';
import { expensesScreens } from './routes/expenses.routes';
import { insuranceScreens } from './routes/insurance.routes';
import { notificationsScreens } from './routes/notifications.routes';
import { privacyScreens } from './routes/privacy.routes';
import { settingsScreens } from './routes/settings.routes';
import { timeOffScreens } from './routes/timeOff.routes';
import { withdrawalsScreens } from './routes/withdrawals.routes';
import { workScreens } from './routes/work.routes';

function useIsSignedIn(): boolean {
  return useAuthStore((state) => state.session !== null);
}

function useIsSignedOut(): boolean {
  return !useIsSignedIn();
}

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    SignIn: { screen: SignInScreen, if: useIsSignedOut },
    Tabs: {
      screen: MainTabs,
      if: useIsSignedIn,
      layout: ({ children }) => createElement(InvitationGate, null, children),
    },
  },
  groups: {
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        ...activityScreens,
        ...withdrawalsScreens,
        ...autoWithdrawalScreens,
        ...cardsScreens,
        ...expensesScreens,
        ...workScreens,
        ...timeOffScreens,
        ...insuranceScreens,
        ...documentsScreens,
        ...notificationsScreens,
        ...settingsScreens,
        ...privacyScreens,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackType {}
}
