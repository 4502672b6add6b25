import type { Screens } from '@/navigation';

declare module '@/navigation/types' {
  interface RouteParams {
    RegulatorSettings: undefined;
  }
}

export const screens: Screens = {};
