import {
  api,
  type Discrepancy,
  formatDelta,
  importOverlap,
  subtractQuantity,
} from '@dispensary/domain';

import { Group, Row } from '@/components';
import { useApiMutation, useConnection } from '@/data';
import { RefusalText } from '@/features/sync';

/** I2: asks whether an import since the count has booked the difference already. */
export function ImportChoice({ discrepancy }: { discrepancy: Discrepancy }) {
  const { id, delta, importedSince, unitOfMeasure: unit } = discrepancy;
  const { run, isRunning, error } = useApiMutation(api.dateImport);
  const { offlineReason } = useConnection();
  const rest = subtractQuantity(delta, importOverlap(discrepancy));
  const answer = (beforeCount: boolean) =>
    ({
      kind: 'action',
      disabled: isRunning || !!offlineReason,
      onPress: () => run({ params: { id }, body: { beforeCount } }),
    }) as const;

  return (
    <>
      <RefusalText error={error} />
      <Group
        caption="An import may include this"
        footer={
          offlineReason ??
          `An export made after the count changed the book by ${formatDelta(importedSince, unit)}. If you cannot tell when that stock moved, request a recount.`
        }
      >
        <Row
          {...answer(true)}
          label={`${formatDelta(importOverlap(discrepancy), unit)} moved before the count`}
          detail={
            rest === 0
              ? 'That explains the difference'
              : `${formatDelta(rest, unit)} is left to approve`
          }
        />
        <Row
          {...answer(false)}
          label="It all moved after the count"
          detail={`${formatDelta(delta, unit)} is still to approve`}
        />
      </Group>
    </>
  );
}
