import {
  describeDecision,
  type Discrepancy,
  hasConflict,
  isInDoubt,
  REASON_LABELS,
} from '@dispensary/domain';

import { Badge, Button, Row, type RowProps, Text } from '@/components';
import { joinDetails } from '@/format';

import { differenceRow, formatFinding, statusBadge } from '../describe';
import type { Decider } from '../hooks/useDecider';
import { DecisionButtons } from './DecisionButtons';

interface DiscrepancyRowProps extends Pick<RowProps, 'selected' | 'checked'> {
  discrepancy: Discrepancy;
  likelyCause?: string;
  /** Without one, the row has no buttons. */
  decider?: Decider;
  onPress: () => void;
}

export function DiscrepancyRow({
  discrepancy,
  likelyCause,
  decider,
  ...row
}: DiscrepancyRowProps) {
  const { status, pushStatus, pushError, productName } = discrepancy;
  const isPending = status === 'pending';
  const question = hasConflict(discrepancy)
    ? 'Choose a count'
    : 'Compare with the import';
  const buttons =
    decider &&
    pushStatus !== 'queued' &&
    (isInDoubt(discrepancy) ? (
      <Button
        size="small"
        kind="secondary"
        label={question}
        accessibilityLabel={`${question}: ${productName}`}
        onPress={row.onPress}
      />
    ) : (
      <DecisionButtons
        discrepancy={discrepancy}
        decider={decider}
        decisions={
          isPending ? ['approve', 'reject', 'approveAndPush'] : ['push']
        }
      />
    ));

  return (
    <Row
      {...differenceRow(discrepancy)}
      {...row}
      detail={joinDetails(
        formatFinding(discrepancy, discrepancy.unitOfMeasure),
        REASON_LABELS[discrepancy.reason],
        isPending ? discrepancy.countedByName : describeDecision(discrepancy),
      )}
      badge={statusBadge(discrepancy)}
    >
      {!!(likelyCause || pushError || buttons) && (
        <>
          {!!likelyCause && (
            <Badge icon="hint" tone="warning" label={likelyCause} />
          )}
          {!!pushError && (
            <Text variant="footnote" tone="danger">
              {pushError}
            </Text>
          )}
          {buttons}
        </>
      )}
    </Row>
  );
}
