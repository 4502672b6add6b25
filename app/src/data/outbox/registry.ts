import {
  countOperation,
  startAuditOperation,
} from '@/features/audits/operations';
import { roomMoveOperation } from '@/features/moves/operations';

import type { Operation } from './operation';

/** Every kind that a release has ever queued must stay in this list. */
export const operations: Operation[] = [
  startAuditOperation,
  countOperation,
  roomMoveOperation,
];
