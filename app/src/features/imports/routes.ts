import type { Screens } from '@/navigation';

declare module '@/navigation/types' {
  interface RouteParams {
    Import: undefined;
  }
}

export const screens: Screens = {};
