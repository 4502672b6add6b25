import { countOf, formatCount } from '@dispensary/domain';

import { Button, Text } from '@/components';
import { useConnection } from '@/data';
import { RefusalText } from '@/features/sync';
import { joinDetails } from '@/format';

import type { LineGroups } from './groupLines';
import type { useSubmit } from './useSubmit';

export function SubmitFooter({
  groups,
  submit,
  isRunning,
  error,
}: ReturnType<typeof useSubmit> & { groups: LineGroups }) {
  const { online, offlineReason } = useConnection();
  const questions = groups.questions.length;
  const unexplained = groups.differences.filter(line => !line.reason).length;
  const outstanding = groups.outstanding.length;
  const isPutRight =
    (error?.code === 'reason_owed' && unexplained === 0) ||
    (error?.code === 'question_owed' && questions === 0);
  const hint = joinDetails(
    questions > 0 && `${questions} to decide`,
    unexplained > 0 && countOf(unexplained, 'needs a reason', 'need a reason'),
    outstanding > 0 && `${formatCount(outstanding)} not counted`,
    offlineReason,
  );

  return (
    <>
      {!isPutRight && <RefusalText error={error} />}
      {!!hint && (
        <Text variant="footnote" tone="secondary" align="center">
          {hint}
        </Text>
      )}
      <Button
        label="Submit"
        disabled={!online}
        loading={isRunning}
        onPress={submit}
      />
    </>
  );
}
