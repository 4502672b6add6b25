import type { Screens } from '@/navigation';

import { AbandonAuditScreen } from './screens/AbandonAuditScreen';
import { AuditReviewScreen } from './screens/AuditReviewScreen';
import { AuditScreen } from './screens/AuditScreen';
import { AuditsScreen } from './screens/AuditsScreen';
import { DueScreen } from './screens/DueScreen';
import { NewAuditScreen } from './screens/NewAuditScreen';

declare module '@/navigation/types' {
  interface RouteParams {
    Audits: undefined;
    NewAudit: undefined;
    Due: undefined;
    Audit: { auditId: string };
    AuditReview: { auditId: string };
    AbandonAudit: { auditId: string };
  }
}

export const screens: Screens = {
  Audits: { component: AuditsScreen, path: 'audits' },
  NewAudit: {
    component: NewAuditScreen,
    path: 'audits/new',
    tab: 'Audits',
    presentation: 'modal',
  },
  Due: { component: DueScreen, path: 'due' },
  Audit: { component: AuditScreen, path: 'audits/:auditId', tab: 'Audits' },
  AuditReview: {
    component: AuditReviewScreen,
    path: 'audits/:auditId/review',
    tab: 'Audits',
    presentation: 'fullScreen',
  },
  AbandonAudit: {
    component: AbandonAuditScreen,
    path: 'audits/:auditId/abandon',
    tab: 'Audits',
    presentation: 'modal',
  },
};
