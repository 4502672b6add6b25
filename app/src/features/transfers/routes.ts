import type { Screens } from '@/navigation';

declare module '@/navigation/types' {
  interface RouteParams {
    Transfers: undefined;
  }
}

export const screens: Screens = {};
