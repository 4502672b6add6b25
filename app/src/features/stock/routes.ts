import type { Screens } from '@/navigation';

declare module '@/navigation/types' {
  interface RouteParams {
    Stock: undefined;
    Package: { packageId: string };
  }
}

export const screens: Screens = {};
