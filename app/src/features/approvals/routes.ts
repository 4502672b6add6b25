import type { Screens } from '@/navigation';

import { ApprovalRulesScreen } from './screens/ApprovalRulesScreen';
import { ApprovalsScreen } from './screens/ApprovalsScreen';
import { DiscrepancyScreen } from './screens/DiscrepancyScreen';

declare module '@/navigation/types' {
  interface RouteParams {
    /** `list` is pending, toPush, failed or history. */
    Approvals: { list?: string } | undefined;
    Discrepancy: { discrepancyId: string };
    ApprovalRules: undefined;
  }
}

export const screens: Screens = {
  Approvals: {
    component: ApprovalsScreen,
    path: 'approvals',
    access: 'approver',
  },
  Discrepancy: {
    component: DiscrepancyScreen,
    path: 'discrepancies/:discrepancyId',
  },
  ApprovalRules: {
    component: ApprovalRulesScreen,
    path: 'admin/approval-rules',
    access: 'admin',
  },
};
