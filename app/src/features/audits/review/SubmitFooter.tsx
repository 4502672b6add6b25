import {
  countOf,
  isOutstanding,
  isQuestioned,
  type Tally,
} from '@dispensary/domain';

import { Button, Text } from '@/components';
import { useConnection } from '@/data';
import { RefusalText } from '@/features/sync';
import { joinDetails } from '@/format';

import type { useSubmit } from './useSubmit';

export function SubmitFooter({
  tally,
  submit,
  isRunning,
  error,
}: ReturnType<typeof useSubmit> & { tally: Tally }) {
  const { online, offlineReason } = useConnection();
  const questions = tally.lines.filter(isQuestioned).length;
  const unexplained = tally.lines.filter(
    line => line.state === 'differs' && !line.reason,
  ).length;
  const outstanding = tally.lines.filter(isOutstanding).length;
  const isPutRight =
    (error?.code === 'reason_owed' && unexplained === 0) ||
    (error?.code === 'question_owed' && questions === 0);
  const hint = joinDetails(
    questions > 0 && `${questions} to decide`,
    unexplained > 0 && countOf(unexplained, 'needs a reason', 'need a reason'),
    outstanding > 0 && `${outstanding.toLocaleString('en-US')} not counted`,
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
