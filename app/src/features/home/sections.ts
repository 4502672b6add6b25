import type { ComponentType } from 'react';

import { ApprovalsHomeSection } from '@/features/approvals/components/ApprovalsHomeSection';
import { AuditsHomeSection } from '@/features/audits/components/AuditsHomeSection';

/** Above the tiles: what needs someone now. Each renders nothing when all is well. */
export const alerts: ComponentType[] = [ApprovalsHomeSection];

/** Below the tiles, in this order. */
export const sections: ComponentType[] = [AuditsHomeSection];
