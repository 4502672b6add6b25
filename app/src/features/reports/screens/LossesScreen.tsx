import {
  api,
  formatCost,
  formatDelta,
  formatUnitsAndGrams,
  totalLosses,
} from '@dispensary/domain';

import { Group, GroupedList, Row, Screen } from '@/components';
import { useApiQuery, useLocation } from '@/data';
import { QueryState } from '@/features/sync';
import { formatDate } from '@/format';
import { navigate, type RouteParams } from '@/navigation';

import { formatRange } from '../measures';

export function LossesScreen({ from, to, by, group }: RouteParams['Losses']) {
  const query = useApiQuery(api.listLosses, {
    query: { locationId: useLocation().id, from, to, by, key: group },
  });
  const losses = query.data ?? [];
  const totals = totalLosses(losses);

  return (
    <Screen
      title={(by && losses[0]?.groups[by].label) || 'Losses'}
      subtitle={formatRange({ from, to })}
      scroll={false}
    >
      <QueryState query={query}>
        <GroupedList
          header={
            losses.length > 0 && (
              <Group>
                <Row
                  label="Total lost"
                  detail={formatUnitsAndGrams(totals)}
                  value={formatCost(totals.cost)}
                  valueTone="default"
                />
              </Group>
            )
          }
          sections={[{ key: 'losses', data: losses }]}
          screenful={7}
          keyOf={loss => loss.discrepancyId}
          renderRow={({ discrepancyId, groups, ...loss }) => (
            <Row
              label={groups.product.label}
              code={loss.tag}
              detail={[
                formatDate(loss.date),
                groups.reason.label,
                groups.room.label,
                groups.counter.label,
              ].join(' · ')}
              value={formatDelta(-loss.quantity, loss.unitOfMeasure)}
              valueTone="danger"
              valueDetail={
                loss.cost === null ? 'No cost' : formatCost(loss.cost)
              }
              onPress={() => navigate('Discrepancy', { discrepancyId })}
            />
          )}
          empty={{
            icon: 'done',
            title: 'No losses in this period',
            action: {
              label: 'Back to Insights',
              onPress: () => navigate('Insights'),
            },
          }}
        />
      </QueryState>
    </Screen>
  );
}
