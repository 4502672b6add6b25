import { useState } from 'react';

import { countOf, type Insights, type LossDimension } from '@dispensary/domain';

import { Group, ProgressBar, Row } from '@/components';
import { navigate } from '@/navigation';

import { type Measure, MEASURES } from '../measures';

const STEP = 5;

interface Props {
  insights: Insights;
  by: LossDimension;
  measure: Measure;
}

export function LossBreakdown({ insights, by, measure }: Props) {
  const { from, to } = insights;
  const [shown, setShown] = useState(STEP);
  const groups = insights.lossBy[by]
    .filter(({ loss }) => loss[measure] > 0)
    .sort((a, b) => b.loss[measure] - a.loss[measure]);
  if (groups.length === 0) return null;

  return (
    <Group caption={`Loss by ${by}`}>
      {groups.slice(0, shown).map(({ key, label, loss }) => (
        <Row
          key={key}
          label={label}
          value={MEASURES[measure].format(loss[measure])}
          valueTone="default"
          detail={countOf(loss.count, 'loss', 'losses')}
          onPress={() => navigate('Losses', { from, to, by, group: key })}
        >
          <ProgressBar
            label={`${label}’s share of the loss`}
            value={loss[measure]}
            total={insights.loss[measure]}
            tone="accent"
          />
        </Row>
      ))}
      {groups.length > shown && (
        <Row
          kind="action"
          label={`More ${by}s`}
          onPress={() => setShown(shown * 3)}
        />
      )}
    </Group>
  );
}
