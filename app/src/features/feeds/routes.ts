import type { Screens } from '@/navigation';

declare module '@/navigation/types' {
  interface RouteParams {
    FeedKeys: undefined;
  }
}

export const screens: Screens = {};
