import { type Discrepancy } from '@dispensary/domain';

import { Banner, Button, ButtonRow } from '@/components';

import { type Decision, DECISIONS } from '../decisions';
import type { Decider } from '../hooks/useDecider';

interface DecisionButtonsProps {
  discrepancy: Discrepancy;
  decisions: readonly Decision[];
  decider: Decider;
}

export function DecisionButtons({
  discrepancy,
  decisions,
  decider,
}: DecisionButtonsProps) {
  const { decide, offered, running, refusal, offlineReason } = decider;
  return (
    <>
      {refusal?.id === discrepancy.id && (
        <Banner tone="danger" message={refusal.message} />
      )}
      <ButtonRow>
        {offered(decisions).map(decision => {
          const label =
            decision === 'push' && discrepancy.pushStatus === 'failed'
              ? 'Retry'
              : DECISIONS[decision].label;
          return (
            <Button
              key={decision}
              grow
              size="small"
              kind={decision === 'reject' ? 'destructive' : 'secondary'}
              label={label}
              accessibilityLabel={`${label}${decision === 'approveAndPush' ? ' to regulator' : ''}: ${discrepancy.productName}`}
              disabled={!!offlineReason || !!running}
              loading={
                running?.id === discrepancy.id && running.decision === decision
              }
              onPress={() => decide(decision, discrepancy)}
            />
          );
        })}
      </ButtonRow>
    </>
  );
}
