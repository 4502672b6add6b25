import type { Discrepancy } from '@dispensary/domain';
import { formatCount } from '@dispensary/domain';

import { Button, ButtonRow, Text } from '@/components';

import { type Decision, DECISIONS } from '../decisions';
import type { Decider } from '../hooks/useDecider';

interface SelectionBarProps {
  rows: readonly Discrepancy[];
  decisions: readonly Decision[];
  decider: Decider;
}

export function SelectionBar({ rows, decisions, decider }: SelectionBarProps) {
  const { offered, setReview, offlineReason } = decider;
  return (
    <>
      <Text role="status" variant="label" tone="secondary" align="center">
        {offlineReason ?? `${formatCount(rows.length)} selected`}
      </Text>
      <ButtonRow>
        {offered(decisions).map((decision, index) => {
          const lesserKind =
            decision === 'reject' ? 'destructive' : 'secondary';
          return (
            <Button
              key={decision}
              grow
              size="small"
              kind={index === 0 ? 'primary' : lesserKind}
              label={DECISIONS[decision].label}
              accessibilityLabel={`${DECISIONS[decision].label}: ${rows.length} selected`}
              disabled={rows.length === 0 || !!offlineReason}
              onPress={() => setReview({ decision, rows })}
            />
          );
        })}
      </ButtonRow>
    </>
  );
}
