import { z } from 'zod';

import { api, countOf, idSchema } from '@dispensary/domain';

import {
  EmptyState,
  FormModal,
  Group,
  PickerField,
  SwitchField,
} from '@/components';
import {
  unwrap,
  useApiMutation,
  useApiQuery,
  useConnection,
  useLocation,
  useRecord,
} from '@/data';
import { QueryState } from '@/features/sync';
import { optionsByName } from '@/format';

import type { PackedLine } from './PackedItem';
import { PaperworkFields, paperworkSchema } from './PaperworkFields';

const schema = paperworkSchema.extend({
  toLocationId: idSchema,
  draft: z.boolean(),
});

interface Props {
  transferId: string;
  lines: PackedLine[];
  onClose: () => void;
  onSaved: () => void;
}

export function SendForm({ transferId: id, lines, onClose, onSaved }: Props) {
  const fromLocationId = useLocation().id;
  const { online, offlineReason } = useConnection();
  const saved = useRecord('transfers', id);
  const destinations = useApiQuery(api.listDestinations, {});
  const create = useApiMutation(api.createTransfer);
  const update = useApiMutation(api.updateTransfer);
  const send = useApiMutation(api.sendTransfer);
  const options = optionsByName(
    destinations.data?.filter(({ id }) => id !== fromLocationId) ?? [],
  );

  async function submit({ draft, ...fields }: z.infer<typeof schema>) {
    if (!saved) {
      unwrap(
        await create.run({
          body: { ...fields, lines, id, fromLocationId, draft },
        }),
      );
    } else if (saved.status === 'draft') {
      unwrap(await update.run({ params: { id }, body: { ...fields, lines } }));
      if (!draft) unwrap(await send.run({ params: { id }, body: {} }));
    }
    onSaved();
  }

  return (
    <FormModal
      title={`Transfer ${countOf(lines.length, 'package')}`}
      submitLabel={({ draft }) => (draft ? 'Save draft' : 'Send')}
      submitDisabled={!online}
      schema={schema}
      initialValues={{
        toLocationId: saved?.toLocationId ?? null,
        manifestNumber: saved?.manifestNumber ?? '',
        note: saved?.note ?? '',
        draft: false,
      }}
      onSubmit={submit}
      onClose={onClose}
    >
      <QueryState query={destinations}>
        {options.length === 0 ? (
          <EmptyState
            icon="location"
            title="No other location to send to"
            message="An admin can add one."
            action={{ label: 'Check again', onPress: destinations.refetch }}
          />
        ) : (
          <>
            <Group>
              <PickerField
                name="toLocationId"
                label="Destination"
                options={options}
              />
            </Group>
            <PaperworkFields />
            <Group
              footer={offlineReason ?? 'A draft takes nothing off the shelf.'}
            >
              <SwitchField name="draft" label="Keep as a draft" />
            </Group>
          </>
        )}
      </QueryState>
    </FormModal>
  );
}
