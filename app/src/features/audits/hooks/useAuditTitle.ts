import { type Audit, auditTitle } from '@dispensary/domain';

import { useRecord } from '@/data';

export const useAuditTitle = (audit: Audit) =>
  auditTitle(audit, useRecord('rooms', audit.roomId)?.name);
