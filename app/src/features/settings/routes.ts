import type { Screens } from '@/navigation';

declare module '@/navigation/types' {
  interface RouteParams {
    Settings: undefined;
  }
}

export const screens: Screens = {};
