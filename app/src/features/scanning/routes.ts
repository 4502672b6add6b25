import type { Screens } from '@/navigation';

import { ScanAuditScreen } from './screens/ScanAuditScreen';

declare module '@/navigation/types' {
  interface RouteParams {
    ScanAudit: { auditId: string; packageId?: string };
  }
}

export const screens: Screens = {
  ScanAudit: {
    component: ScanAuditScreen,
    path: 'audits/:auditId/scan',
    tab: 'Audits',
    presentation: 'fullScreen',
  },
};
