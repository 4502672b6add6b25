import type { Screens } from '@/navigation';

declare module '@/navigation/types' {
  interface RouteParams {
    Records: undefined;
    Insights: undefined;
  }
}

export const screens: Screens = {};
