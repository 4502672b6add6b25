import {
  api,
  byCountTime,
  type Discrepancy,
  type Finding,
  formatDelta,
  standingCounts,
} from '@dispensary/domain';

import { Button, confirm, Group, Row } from '@/components';
import { useApiMutation, useConnection } from '@/data';
import { RefusalText } from '@/features/sync';
import { formatDateTime, joinDetails } from '@/format';

import { formatFinding } from '../describe';

/** A2: counts that disagree, for an approver to choose between. */
export function CountChoice({ discrepancy }: { discrepancy: Discrepancy }) {
  const { id, unitOfMeasure: unit } = discrepancy;
  const { run, isRunning, error } = useApiMutation(api.chooseCount);
  const { offlineReason } = useConnection();

  async function choose({ countId, delta, countedByName }: Finding) {
    const agreed = await confirm({
      title: `Keep the count by ${countedByName}?`,
      message:
        delta === 0
          ? 'It matches the book, so this discrepancy is rejected.'
          : `The difference to approve becomes ${formatDelta(delta, unit)}. Counts that disagree are set aside.`,
      confirmLabel: 'Keep this count',
    });
    if (agreed) await run({ params: { id }, body: { countId } });
  }

  return (
    <>
      <RefusalText error={error} />
      <Group
        caption="Counts disagree"
        footer={
          offlineReason ?? 'Choose the count that stands before approving.'
        }
      >
        {standingCounts(discrepancy)
          .sort(byCountTime)
          .map(count => (
            <Row
              key={count.countId}
              label={formatFinding(count, unit)}
              detail={joinDetails(
                count.countedByName,
                formatDateTime(count.countedAt),
              )}
              value={formatDelta(count.delta, unit)}
              trailing={
                <Button
                  size="small"
                  kind="secondary"
                  label="Keep"
                  accessibilityLabel={`Keep ${formatFinding(count, unit)}, by ${count.countedByName}`}
                  disabled={isRunning || !!offlineReason}
                  onPress={() => choose(count)}
                />
              }
            />
          ))}
      </Group>
    </>
  );
}
