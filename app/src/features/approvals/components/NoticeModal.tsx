import { useState } from 'react';

import { api, type Discrepancy } from '@dispensary/domain';

import { FormModal, Group, PickerField, Row, TextField } from '@/components';
import { unwrap, useApiMutation, useConnection } from '@/data';

import { differenceRow } from '../describe';
import { Totals } from './Totals';

const OUTCOMES = [
  { value: 'given', label: 'Notice was given' },
  { value: 'notNeeded', label: 'No notice is needed' },
];

export function NoticeModal(props: {
  rows: readonly Discrepancy[];
  onClose: () => void;
}) {
  // An alert that arrives while this is open is not one that the user has seen.
  const [rows] = useState(props.rows);
  const { run } = useApiMutation(api.closeNotices);
  const { offlineReason } = useConnection();
  const only = rows.length === 1 ? rows[0] : undefined;
  return (
    <FormModal
      title="Record notice"
      submitDisabled={!!offlineReason}
      schema={api.closeNotices.body}
      initialValues={{
        ids: rows.map(row => row.id),
        outcome: 'given',
        note: '',
      }}
      onClose={props.onClose}
      onSubmit={async body => {
        unwrap(await run({ body }));
        props.onClose();
      }}
    >
      <Group>
        {only ? <Row {...differenceRow(only)} /> : <Totals rows={rows} />}
      </Group>
      <Group
        footer={
          offlineReason ??
          'This goes on the record under your name. The app does not send the notice itself.'
        }
      >
        <PickerField name="outcome" label="Outcome" options={OUTCOMES} />
        <TextField
          name="note"
          label="Note"
          placeholder="Who was told, or a case number"
          multiline
        />
      </Group>
    </FormModal>
  );
}
