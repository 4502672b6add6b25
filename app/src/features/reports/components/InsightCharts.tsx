import { useState } from 'react';

import {
  formatProgress,
  formatShare,
  type Insights,
  lossDimensionSchema,
} from '@dispensary/domain';

import { Cell, Group, Segmented } from '@/components';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { navigate } from '@/navigation';
import { useColors } from '@/theme';

import { type Measure, MEASURES } from '../measures';
import { ColumnChart } from './ColumnChart';
import { LossBreakdown } from './LossBreakdown';

/** "2.5", "840", "12.4k". */
function abbreviate(value: number) {
  if (value >= 1000)
    return `${Number((value / 1000).toPrecision(value < 10_000 ? 2 : 3))}k`;
  return String(Number(value.toFixed(value < 10 ? 2 : 0)));
}

export function InsightCharts({ insights }: { insights: Insights }) {
  const colors = useColors();
  // What lies below the first screenful is drawn after it.
  const isPainted = useAfterPaint(true, false);
  const options = Object.values(MEASURES);
  const [chosen, setChosen] = useState<Measure>();
  const measure =
    chosen ??
    options.find(({ value }) => insights.loss[value] > 0)?.value ??
    'cost';

  return (
    <>
      <Group
        heading="Loss over time"
        footer="Approved shortfalls, on the day they were counted. Overages are not netted against them."
      >
        <Cell>
          <Segmented
            label="Measure"
            options={options}
            value={measure}
            onChange={setChosen}
          />
        </Cell>
        <ColumnChart
          color={colors.accent}
          columns={insights.periods.map(({ from, to, loss }) => ({
            from,
            to,
            value: loss[measure],
            caption:
              (measure === 'cost' ? '$' : '') + abbreviate(loss[measure]),
            description: `${MEASURES[measure].format(loss[measure])} lost`,
          }))}
          onOpen={range => navigate('Losses', range)}
        />
      </Group>
      {isPainted &&
        lossDimensionSchema.options.map(by => (
          <LossBreakdown
            key={by}
            insights={insights}
            by={by}
            measure={measure}
          />
        ))}
      {isPainted && (
        <Group
          heading="Accuracy over time"
          footer="The share of counted packages that matched the book when their audit was submitted."
        >
          <ColumnChart
            color={colors.success}
            top={1}
            columns={insights.periods.map(
              ({ from, to, accuracy: { matched, counted } }) => ({
                from,
                to,
                value: counted && matched / counted,
                caption: formatShare(matched, counted),
                description: `${formatProgress(matched, counted)} matched`,
              }),
            )}
            onOpen={range => navigate('Accuracy', range)}
          />
        </Group>
      )}
    </>
  );
}
