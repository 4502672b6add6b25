import { useState } from 'react';

import { api, type Transfer } from '@dispensary/domain';

import { confirm, FormModal, Group, Row } from '@/components';
import { unwrap, useApiMutation, useConnection } from '@/data';
import { RefusalText } from '@/features/sync';

import { PaperworkFields, paperworkSchema } from './PaperworkFields';

export function SenderActions({ transfer }: { transfer: Transfer }) {
  const { id, status, manifestNumber, note } = transfer;
  const { online, offlineReason } = useConnection();
  const update = useApiMutation(api.updateTransfer);
  const cancellation = useApiMutation(api.cancelTransfer);
  const [isEditing, setEditing] = useState(false);

  async function cancel() {
    const isSure = await confirm({
      title: 'Cancel this transfer?',
      message:
        status === 'draft'
          ? 'Nothing has been sent.'
          : 'Its stock returns to your shelves. If its manifest or a split is filed with Metrc, undo that there too.',
      confirmLabel: 'Cancel transfer',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (isSure) await cancellation.run({ params: { id }, body: {} });
  }

  return (
    <>
      <RefusalText error={cancellation.error} />
      <Group footer={offlineReason}>
        <Row
          kind="action"
          label="Edit manifest number or note"
          disabled={!online}
          onPress={() => setEditing(true)}
        />
        {(status === 'draft' || status === 'inTransit') && (
          <Row
            kind="destructive"
            label="Cancel transfer"
            disabled={!online || cancellation.isRunning}
            onPress={cancel}
          />
        )}
      </Group>
      {isEditing && (
        <FormModal
          title="Manifest and note"
          schema={paperworkSchema}
          initialValues={{ manifestNumber, note }}
          onClose={() => setEditing(false)}
          onSubmit={async body => {
            unwrap(await update.run({ params: { id }, body }));
            setEditing(false);
          }}
        >
          <PaperworkFields />
        </FormModal>
      )}
    </>
  );
}
