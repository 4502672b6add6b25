import {
  type Discrepancy,
  formatProgress,
  indexById,
} from '@dispensary/domain';

import {
  GroupedList,
  Inset,
  Modal,
  ProgressBar,
  Row,
  Text,
} from '@/components';
import { useRecord } from '@/data';

import { DECISIONS } from '../decisions';
import { differenceRow, statusBadge } from '../describe';
import type { Review } from '../hooks/useDecider';
import { awaitsSecondApprover, type RowResult } from '../hooks/useSendDecision';

/** Follows the record, so that a queued push is seen to land. */
function ResultRow({ sent, refusal }: { sent: Discrepancy; refusal?: string }) {
  const current = useRecord('discrepancies', sent.id) ?? sent;
  const problem = refusal ?? current.pushError;
  return (
    <Row {...differenceRow(current)} badge={statusBadge(current)}>
      {!!problem && (
        <Text variant="footnote" tone="danger">
          {problem}
        </Text>
      )}
    </Row>
  );
}

interface ResultsModalProps extends Review {
  results: readonly RowResult[];
  onClose: () => void;
}

export function ResultsModal({
  decision,
  rows,
  results,
  onClose,
}: ResultsModalProps) {
  const { label, done } = DECISIONS[decision];
  const byId = indexById(results);
  const isRunning = results.length < rows.length;
  const section = (title: string, holds: (result: RowResult) => boolean) => {
    const data = rows.filter(row => {
      const result = byId.get(row.id);
      return result && holds(result);
    });
    return {
      key: title,
      caption: `${title}: ${formatProgress(data.length, rows.length)}`,
      data,
    };
  };

  return (
    <Modal
      title={label}
      scroll={false}
      cancelLabel={null}
      confirm={{ label: 'Done', onPress: onClose, disabled: isRunning }}
      onClose={() => isRunning || onClose()}
      notice={
        isRunning && (
          <Inset>
            <ProgressBar
              label="Progress"
              value={results.length}
              total={rows.length}
            />
          </Inset>
        )
      }
    >
      <GroupedList
        loading={isRunning}
        sections={[
          section('Not done', ({ error }) => !!error),
          section('Waiting for a second approver', result =>
            awaitsSecondApprover(decision, result),
          ),
          section(
            done,
            result => !result.error && !awaitsSecondApprover(decision, result),
          ),
        ]}
        keyOf={row => row.id}
        renderRow={row => (
          <ResultRow sent={row} refusal={byId.get(row.id)?.error?.message} />
        )}
      />
    </Modal>
  );
}
