import { hidesExpected } from '@dispensary/domain';

import { useUser } from '@/data';
import type { RouteParams } from '@/navigation';

import { MissingAudit } from '../components/MissingAudit';
import { useAuditCount } from '../hooks/useAuditCount';
import { AuditResult } from '../result/AuditResult';
import { BlindGate } from '../review/BlindGate';
import { Review } from '../review/Review';

export function AuditReviewScreen({ auditId }: RouteParams['AuditReview']) {
  const count = useAuditCount(auditId);
  const user = useUser();
  if (!count) return <MissingAudit />;
  const { audit, counters } = count.tally;
  if (audit.status !== 'open') return <AuditResult audit={audit} />;
  return hidesExpected(audit, counters, user.id) ? (
    <BlindGate count={count} />
  ) : (
    <Review count={count} />
  );
}
