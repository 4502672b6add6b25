import { z } from 'zod';

import {
  describeCarry,
  entryDrafts,
  noteSchema,
  reasonSchema,
} from '@dispensary/domain';

import {
  FormModal,
  Group,
  Modal,
  PickerField,
  Row,
  TextField,
} from '@/components';

import { CountParts } from '../components/CountParts';
import { describeFigures } from '../wording';
import { identityOf } from './LineRow';
import { REASON_OPTIONS } from './reasons';
import type { LineProps } from './reviewActions';

const explanationSchema = z.object({
  reason: z.string().min(1, 'is required').pipe(reasonSchema),
  note: noteSchema,
});

/** One counted line in full: who counted what, its reason and note, and the ways to set it aside. */
export function LineModal({
  onClose,
  ...props
}: LineProps & { onClose: () => void }) {
  const { line, review } = props;
  const unit = identityOf(props).unit;
  const closeAnd = (action: () => unknown) => () => {
    onClose();
    action();
  };

  const details = (
    <>
      <Group
        caption={describeFigures(line, unit)}
        footer={describeCarry(line, unit)}
      >
        <CountParts parts={line.parts} unit={unit} />
      </Group>
      <Group footer="A skipped package is left out of this audit, and stays due.">
        <Row
          kind="action"
          icon="retry"
          label="Recount"
          onPress={closeAnd(() => review.recount(line))}
        />
        {!!line.packageId && (
          <Row
            kind="action"
            icon="skip"
            label="Skip"
            onPress={closeAnd(() =>
              review.decide(entryDrafts.skip(line, review.tally)),
            )}
          />
        )}
      </Group>
    </>
  );

  if (line.state !== 'differs') {
    return (
      <Modal title={identityOf(props).name} onClose={onClose}>
        {details}
      </Modal>
    );
  }
  return (
    <FormModal
      title={identityOf(props).name}
      schema={explanationSchema}
      initialValues={{ reason: line.reason ?? '', note: line.note }}
      onSubmit={async ({ reason, note }) => {
        if (await review.decide(entryDrafts.reason(line, reason, note)))
          onClose();
      }}
      onClose={onClose}
    >
      <Group>
        <PickerField name="reason" label="Reason" options={REASON_OPTIONS} />
        <TextField name="note" label="Note (optional)" multiline />
      </Group>
      {details}
    </FormModal>
  );
}
