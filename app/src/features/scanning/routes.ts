import type { Screens } from '@/navigation';

declare module '@/navigation/types' {
  interface RouteParams {
    ScanAudit: { auditId: string };
  }
}

export const screens: Screens = {};
