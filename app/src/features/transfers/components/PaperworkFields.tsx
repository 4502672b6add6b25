import { api } from '@dispensary/domain';

import { Group, TextField } from '@/components';

import { MANIFEST_NOTE } from '../wording';

export const paperworkSchema = api.updateTransfer.body.pick({
  manifestNumber: true,
  note: true,
});

export function PaperworkFields() {
  return (
    <Group footer={MANIFEST_NOTE}>
      <TextField
        name="manifestNumber"
        label="Manifest number"
        kind="code"
        placeholder="Optional"
      />
      <TextField name="note" label="Note" placeholder="Optional" multiline />
    </Group>
  );
}
