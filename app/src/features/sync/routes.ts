import type { Screens } from '@/navigation';

declare module '@/navigation/types' {
  interface RouteParams {
    SyncStatus: undefined;
    Log: undefined;
  }
}

export const screens: Screens = {};
