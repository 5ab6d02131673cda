import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createElement } from 'react';

import { homeTab } from './routes/activity.routes';
import { cardsTab } from './routes/cards.routes';
import { expensesTab } from './routes/expenses.routes';
import { workTab } from './routes/work.routes';
import { TabBar } from './TabBar';

export const MainTabs = createBottomTabNavigator({
  tabBar: (props) => createElement(TabBar, props),
  screenOptions: { headerShown: false },
  screens: { ...homeTab, ...cardsTab, ...expensesTab, ...workTab },
});
