import { useState } from 'react';
import { z } from 'zod';

import { countOf, MAX_BATCH, rejectionSchema } from '@dispensary/domain';

import {
  FormModal,
  Group,
  Row,
  SwitchField,
  TextField,
  toast,
} from '@/components';
import { useConnection } from '@/data';

import { DECISIONS } from '../decisions';
import { differenceRow } from '../describe';
import type { Review } from '../hooks/useDecider';
import { type RowResult, useSendDecision } from '../hooks/useSendDecision';
import { Cautions } from './Cautions';
import { ResultsModal } from './ResultsModal';
import { Totals } from './Totals';

const ROWS_PER_REQUEST = 500;

type Rejection = z.infer<typeof rejectionSchema>;
const withoutComment = rejectionSchema.extend({ comment: z.string() });

interface ReviewModalProps extends Review {
  onCancel: () => void;
  onDone: () => void;
}

/** Confirms a decision, and then carries it out. */
export function ReviewModal({
  decision,
  rows,
  onCancel,
  onDone,
}: ReviewModalProps) {
  const send = useSendDecision();
  const { offlineReason } = useConnection();
  const [results, setResults] = useState<RowResult[]>();
  const { label, done, effect } = DECISIONS[decision];
  const only = rows.length === 1 ? rows[0] : undefined;

  async function sendOne(rejection: Rejection) {
    const answer = await send(decision, rows, rejection);
    const error = answer.error ?? answer.data.results[0]?.error;
    if (error) return { error };
    toast(`${done}: ${only?.productName}`, { tone: 'success' });
    return onDone();
  }

  async function sendMany(rejection: Rejection) {
    // A recount is one audit, so its rows travel together.
    const size =
      decision === 'recount' || rejection.recount
        ? MAX_BATCH
        : ROWS_PER_REQUEST;
    let soFar: RowResult[] = [];
    setResults(soFar);
    while (soFar.length < rows.length) {
      const left = rows.slice(soFar.length);
      const { data, error } = await send(
        decision,
        left.slice(0, size),
        rejection,
      );
      soFar = [
        ...soFar,
        ...(error ? left.map(({ id }) => ({ id, error })) : data.results),
      ];
      setResults(soFar);
    }
  }

  if (results)
    return (
      <ResultsModal
        decision={decision}
        rows={rows}
        results={results}
        onClose={onDone}
      />
    );
  return (
    <FormModal
      title={
        only?.productName ??
        countOf(rows.length, 'discrepancy', 'discrepancies')
      }
      submitLabel={label}
      submitDisabled={!!offlineReason}
      schema={decision === 'reject' ? rejectionSchema : withoutComment}
      initialValues={{ comment: '', recount: false }}
      onSubmit={only ? sendOne : sendMany}
      onClose={onCancel}
    >
      <Group footer={offlineReason ?? effect}>
        {only ? <Row {...differenceRow(only)} /> : <Totals rows={rows} />}
      </Group>
      {decision.startsWith('approve') && <Cautions rows={rows} />}
      {decision === 'reject' && (
        <Group>
          <TextField name="comment" label="Comment" multiline autoFocus />
          <SwitchField name="recount" label="Ask for a recount" />
        </Group>
      )}
    </FormModal>
  );
}
