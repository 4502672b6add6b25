import {
  api,
  type Discrepancy,
  type PushAttempt,
  type PushResolution,
  resolutionsFor,
} from '@dispensary/domain';

import { confirm, Group, Row } from '@/components';
import { useApiMutation, useConnection } from '@/data';
import { RefusalText } from '@/features/sync';

import { describeResolution } from '../wording';

interface Props {
  attempt: PushAttempt;
  discrepancy: Discrepancy;
}

/** The approver's ways out of a push that failed, stopped (P4) or is undetermined (P3). */
export function PushChoices({ attempt, discrepancy }: Props) {
  const { online, offlineReason } = useConnection();
  const resolve = useApiMutation(api.resolvePush);
  const describe = (resolution: PushResolution) =>
    describeResolution(resolution, attempt, discrepancy.unitOfMeasure);

  async function choose(resolution: PushResolution) {
    const { label, effect, caution } = describe(resolution);
    const agreed = await confirm({
      title: `${label}?`,
      message: `${effect} ${caution}`,
      confirmLabel: 'Confirm',
      destructive: resolution === 'sendAnyway',
    });
    if (agreed)
      await resolve.run({ params: { id: attempt.id }, body: { resolution } });
  }

  return (
    <>
      <Group caption="Or decide" footer={offlineReason}>
        {resolutionsFor(attempt).map(resolution => (
          <Row
            key={resolution}
            kind={resolution === 'sendAnyway' ? 'destructive' : 'action'}
            label={describe(resolution).label}
            detail={describe(resolution).effect}
            disabled={!online || resolve.isRunning}
            onPress={() => choose(resolution)}
          />
        ))}
      </Group>
      <RefusalText error={resolve.error} />
    </>
  );
}
