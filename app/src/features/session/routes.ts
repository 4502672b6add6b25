import type { Screens } from '@/navigation';

declare module '@/navigation/types' {
  interface RouteParams {
    SignIn: undefined;
    LocationPicker: undefined;
  }
}

export const screens: Screens = {};
