import { TimeOffDetailScreen } from '@/screens/timeOff/TimeOffDetailScreen';
import { TimeOffFormScreen } from '@/screens/timeOff/TimeOffFormScreen';
import { TimeOffScreen } from '@/screens/timeOff/TimeOffScreen';

export const timeOffScreens = {
  TimeOff: { screen: TimeOffScreen, linking: 'time-off' },
  TimeOffForm: { screen: TimeOffFormScreen },
  TimeOffDetail: { screen: TimeOffDetailScreen, linking: 'time-off/:timeOffId' },
};
