import type { Screens } from '@/navigation';

declare module '@/navigation/types' {
  interface RouteParams {
    Admin: undefined;
    FirstRun: undefined;
    RedeemCode: undefined;
  }
}

export const screens: Screens = {};
