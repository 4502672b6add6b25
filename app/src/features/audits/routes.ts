import type { Screens } from '@/navigation';

declare module '@/navigation/types' {
  interface RouteParams {
    Audits: undefined;
    NewAudit: undefined;
  }
}

export const screens: Screens = {};
