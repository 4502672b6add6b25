import type { ComponentType } from 'react';

import { ApprovalsHomeSection } from '@/features/approvals/components/ApprovalsHomeSection';
import { AuditsHomeSection } from '@/features/audits/components/AuditsHomeSection';
import {
  AttentionAlert,
  FeedsHomeSection,
} from '@/features/feeds/components/FeedsHomeSection';

/** Above the tiles: what needs someone now. Each renders nothing when all is well. */
export const alerts: ComponentType[] = [ApprovalsHomeSection, AttentionAlert];

/** Below the tiles, in this order. */
export const sections: ComponentType[] = [AuditsHomeSection, FeedsHomeSection];
