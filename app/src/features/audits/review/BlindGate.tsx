import { entryDrafts } from '@dispensary/domain';

import { Button, EmptyState, Screen } from '@/components';
import { navigate } from '@/navigation';

import { attempt } from '../attempt';
import type { AuditCount } from '../hooks/useAuditCount';

/** Review shows what is expected, so in a blind audit it opens only on record. */
export function BlindGate({ count: { tally, record } }: { count: AuditCount }) {
  return (
    <Screen
      title="Review"
      footer={
        <Button
          kind="secondary"
          label="Keep counting"
          onPress={() => navigate('ScanAudit', { auditId: tally.audit.id })}
        />
      }
    >
      <EmptyState
        icon="audit"
        title="This is a blind count"
        message="Expected quantities show once you finish. Any count that you change after that is marked as edited."
        action={{
          label: 'Finish and review',
          onPress: () => attempt(record(entryDrafts.finish())),
        }}
      />
    </Screen>
  );
}
