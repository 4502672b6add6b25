import type { Screens } from '@/navigation';

declare module '@/navigation/types' {
  interface RouteParams {
    Rooms: undefined;
  }
}

export const screens: Screens = {};
