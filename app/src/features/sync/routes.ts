import type { Screens } from '@/navigation';

import { LogScreen } from './screens/LogScreen';
import { SyncStatusScreen } from './screens/SyncStatusScreen';

declare module '@/navigation/types' {
  interface RouteParams {
    SyncStatus: undefined;
    Log: undefined;
  }
}

export const screens: Screens = {
  SyncStatus: { component: SyncStatusScreen, path: 'sync' },
  Log: { component: LogScreen, path: 'log', tab: 'Settings' },
};
