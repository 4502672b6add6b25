import type { Audit } from '@dispensary/domain';

import { goBack, navigate } from '@/navigation';
import { navigationRef } from '@/navigation/actions';

export const openAudit = ({ id: auditId, status, kind }: Audit) => {
  if (status !== 'open') navigate('Audit', { auditId });
  else if (kind === 'followUp') navigate('AuditReview', { auditId });
  else navigate('ScanAudit', { auditId });
};

const COUNTING_SCREENS = ['ScanAudit', 'AuditReview', 'AbandonAudit'];
const MOST_STACKED = 6;

/** Leaves the screens that counted an audit, which have nothing to show once it closes. */
export function showClosedAudit(auditId: string) {
  const isCounting = () =>
    COUNTING_SCREENS.includes(navigationRef.getCurrentRoute()?.name ?? '');
  for (let left = 0; left < MOST_STACKED && isCounting(); left += 1) goBack();
  navigate('Audit', { auditId });
}
