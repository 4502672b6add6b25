import type { Screens } from '@/navigation';

import { PasswordScreen } from './screens/PasswordScreen';
import { ProfileScreen } from './screens/ProfileScreen';
import { SettingsScreen } from './screens/SettingsScreen';

declare module '@/navigation/types' {
  interface RouteParams {
    Settings: undefined;
    Profile: undefined;
    Password: undefined;
  }
}

const modal = { tab: 'Settings', presentation: 'modal' } as const;

export const screens: Screens = {
  Settings: { component: SettingsScreen, path: 'settings' },
  Profile: { component: ProfileScreen, path: 'settings/profile', ...modal },
  Password: { component: PasswordScreen, path: 'settings/password', ...modal },
};
