import { AUDIT_STATUS_LABELS, auditTitle, indexById } from '@dispensary/domain';

import { Group, Row } from '@/components';
import { useRecords } from '@/data';
import { openAudit } from '@/features/audits/openAudit';
import { formatDateTime } from '@/format';
import { navigate } from '@/navigation';

const SHOWN = 5;

export function RecentAudits() {
  const rooms = indexById(useRecords('rooms'));
  const recent = [...useRecords('audits')]
    .sort((a, b) => b.startedAt.localeCompare(a.startedAt))
    .slice(0, SHOWN);
  return (
    <Group
      heading="Recent audits"
      empty={{
        title: 'Nothing counted yet',
        action: {
          label: 'Start counting',
          onPress: () => navigate('NewAudit'),
        },
      }}
    >
      {recent.map(audit => (
        <Row
          key={audit.id}
          icon="audit"
          label={auditTitle(audit, rooms.get(audit.roomId ?? '')?.name)}
          detail={formatDateTime(audit.startedAt)}
          value={AUDIT_STATUS_LABELS[audit.status]}
          onPress={() => openAudit(audit)}
        />
      ))}
    </Group>
  );
}
