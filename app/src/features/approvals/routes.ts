import type { Screens } from '@/navigation';

declare module '@/navigation/types' {
  interface RouteParams {
    Approvals: undefined;
    Discrepancy: { discrepancyId: string };
    ApprovalRules: undefined;
  }
}

export const screens: Screens = {};
