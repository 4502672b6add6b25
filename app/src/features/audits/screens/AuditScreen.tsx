import { useRecord } from '@/data';
import type { RouteParams } from '@/navigation';

import { AuditResult } from '../result/AuditResult';
import { AuditReviewScreen } from './AuditReviewScreen';

/** Any audit by its address: the result of a closed one, or the review of an open one. */
export function AuditScreen({ auditId }: RouteParams['Audit']) {
  const audit = useRecord('audits', auditId);
  return audit?.finishedAt ? (
    <AuditResult audit={audit} />
  ) : (
    <AuditReviewScreen auditId={auditId} />
  );
}
