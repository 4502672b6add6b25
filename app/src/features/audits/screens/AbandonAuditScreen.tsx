import { abandonmentSchema, api } from '@dispensary/domain';

import { FormModal, Group, TextField } from '@/components';
import { unwrap, useApiMutation, useConnection, useOutbox } from '@/data';
import type { RouteParams } from '@/navigation';

import { showClosedAudit } from '../openAudit';

export function AbandonAuditScreen({ auditId }: RouteParams['AbandonAudit']) {
  const abandon = useApiMutation(api.abandonAudit);
  const outbox = useOutbox();
  const { online, offlineReason } = useConnection();

  return (
    <FormModal
      title="Abandon audit"
      submitLabel="Abandon"
      submitDisabled={!online}
      schema={abandonmentSchema}
      initialValues={{ note: '' }}
      onSubmit={async body => {
        // An entry that was refused is no reason to keep the audit open.
        await outbox.drained(auditId);
        unwrap(await abandon.run({ params: { id: auditId }, body }));
        showClosedAudit(auditId);
      }}
    >
      <Group
        footer={
          offlineReason ??
          'The audit and its counts stay on record, but change no quantity, and its packages stay due. It cannot be reopened.'
        }
      >
        <TextField name="note" label="Why (optional)" multiline />
      </Group>
    </FormModal>
  );
}
