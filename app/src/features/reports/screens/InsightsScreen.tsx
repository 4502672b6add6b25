import { useState } from 'react';

import { api } from '@dispensary/domain';

import { EmptyState, FilterChips, Screen } from '@/components';
import { useApiQuery, useLocation } from '@/data';
import { QueryState } from '@/features/sync';
import { navigate } from '@/navigation';

import { InsightCharts } from '../components/InsightCharts';
import { InsightTiles } from '../components/InsightTiles';
import { useLastDays } from '../hooks/useLastDays';
import { formatRange } from '../measures';

const PERIODS = [
  { value: '7', label: '7 days' },
  { value: '30', label: '30 days' },
  { value: '90', label: '90 days' },
  { value: '366', label: '12 months' },
];

export function InsightsScreen() {
  const [days, setDays] = useState('90');
  const range = useLastDays(Number(days));
  const query = useApiQuery(api.getInsights, {
    query: { ...range, locationId: useLocation().id },
  });

  return (
    <Screen title="Insights" subtitle={formatRange(range)}>
      <FilterChips
        label="Period"
        options={PERIODS}
        value={days}
        onChange={setDays}
      />
      <QueryState query={query}>
        {insights =>
          insights.accuracy.counted + insights.loss.count === 0 ? (
            <EmptyState
              icon="insights"
              title="Nothing counted in this period"
              message="Losses and accuracy show once an audit is submitted."
              action={{
                label: 'New audit',
                onPress: () => navigate('NewAudit'),
              }}
            />
          ) : (
            <>
              <InsightTiles insights={insights} />
              <InsightCharts insights={insights} />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
