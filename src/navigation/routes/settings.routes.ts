import { AccountSettingsScreen } from '@/screens/settings/AccountSettingsScreen';
import { DevicesScreen } from '@/screens/settings/DevicesScreen';
import { HelpScreen } from '@/screens/settings/HelpScreen';
import { PersonalDetailsScreen } from '@/screens/settings/PersonalDetailsScreen';

export const settingsScreens = {
  Settings: { screen: AccountSettingsScreen, linking: 'settings' },
  PersonalDetails: { screen: PersonalDetailsScreen, linking: 'settings/profile' },
  Devices: { screen: DevicesScreen, linking: 'settings/devices' },
  Help: { screen: HelpScreen, linking: 'settings/help' },
};
