import type { Package } from '@dispensary/domain';

import { Row, toast } from '@/components';
import { useStartAudit } from '@/features/audits/hooks';
import { navigate } from '@/navigation';

import { useBookQuantity } from '../hooks/useBookQuantity';

/** Starts an audit of one package. */
export function CountNowRow({
  pkg,
  onLeave,
}: {
  pkg: Package;
  onLeave?: () => void;
}) {
  const startAudit = useStartAudit();
  const isBlind = !useBookQuantity()(pkg);
  if (isBlind || pkg.status !== 'active') return null;

  async function start() {
    const auditId = await startAudit({ packageIds: [pkg.id] });
    onLeave?.();
    navigate('ScanAudit', { auditId, packageId: pkg.id });
  }

  return (
    <Row
      kind="action"
      label="Count this package"
      onPress={() =>
        start().catch((error: Error) =>
          toast(error.message, { tone: 'danger' }),
        )
      }
    />
  );
}
