import { z } from 'zod';

import {
  api,
  formatDelta,
  idSchema,
  noteSchema,
  REASON_LABELS,
  reasonSchema,
  subtractQuantity,
  type Transfer,
} from '@dispensary/domain';

import { FormModal, Group, PickerField, Row, TextField } from '@/components';
import { unwrap, useApiMutation, useConnection } from '@/data';
import { useRoomStock } from '@/features/moves/hooks/useRoomStock';

import type { ReceivedQuantities } from '../slice';
import { MANIFEST_NOTE } from '../wording';

const schema = z.object({
  roomId: idSchema,
  reason: reasonSchema,
  note: noteSchema,
});
const reasons = reasonSchema.options.map(value => ({
  value,
  label: REASON_LABELS[value],
}));

interface Props {
  transfer: Transfer;
  received: ReceivedQuantities;
  onClose: () => void;
  onAccepted: () => void;
}

export function AcceptForm({ transfer, received, onClose, onAccepted }: Props) {
  const { online, offlineReason } = useConnection();
  const { run } = useApiMutation(api.receiveTransfer);
  const rooms = useRoomStock()
    .filter(room => room.active)
    .map(room => ({ value: room.id, label: room.name }));
  const differences = transfer.lines
    .map(line => ({
      ...line,
      delta: subtractQuantity(
        received[line.packageId] ?? line.sentQty,
        line.sentQty,
      ),
    }))
    .filter(line => line.delta !== 0);

  async function accept({ roomId, ...explanation }: z.infer<typeof schema>) {
    const lines = Object.entries(received).map(([packageId, receivedQty]) => ({
      packageId,
      receivedQty,
      ...explanation,
    }));
    unwrap(await run({ params: { id: transfer.id }, body: { roomId, lines } }));
    onAccepted();
  }

  return (
    <FormModal
      title="Accept transfer"
      submitLabel="Accept"
      submitDisabled={!online}
      schema={schema}
      initialValues={{
        roomId: rooms.length === 1 ? rooms[0]?.value : null,
        reason: 'other',
        note: '',
      }}
      onSubmit={accept}
      onClose={onClose}
    >
      <Group
        footer={
          rooms.length === 0
            ? 'An admin must add a room first.'
            : (offlineReason ?? MANIFEST_NOTE)
        }
      >
        <PickerField name="roomId" label="Room" options={rooms} />
      </Group>
      {differences.length > 0 && (
        <Group
          caption="Differences"
          footer="Each becomes a discrepancy at this location."
        >
          {differences.map(line => (
            <Row
              key={line.packageId}
              label={line.productName}
              value={formatDelta(line.delta, line.unitOfMeasure)}
              valueTone={line.delta < 0 ? 'danger' : 'warning'}
            />
          ))}
          <PickerField name="reason" label="Reason" options={reasons} />
          <TextField
            name="note"
            label="Note"
            placeholder="Optional"
            multiline
          />
        </Group>
      )}
    </FormModal>
  );
}
