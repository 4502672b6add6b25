import {
  costOf,
  countOf,
  type DuePackage,
  formatCost,
  hasAccess,
} from '@dispensary/domain';

import { Group, GroupedList, Row, Screen } from '@/components';
import { useCopyState, useLocation, useUser } from '@/data';
import { useRoomName } from '@/features/stock/hooks/useRoomName';
import { QueryState } from '@/features/sync';
import { formatAgo, joinDetails } from '@/format';
import { navigate } from '@/navigation';

import { CoverageCell } from '../components/CoverageCell';
import { useCycleCount } from '../hooks/useCycleCount';

function DueRow({ pkg, lossCount, overdue }: DuePackage) {
  const roomName = useRoomName();
  const value = costOf(pkg.quantity, pkg.unitCost);
  return (
    <Row
      label={pkg.productName}
      detail={joinDetails(
        roomName(pkg.roomId),
        value !== null && `${formatCost(value)} at cost`,
        lossCount > 0 && countOf(lossCount, 'past loss', 'past losses'),
      )}
      code={pkg.tag}
      badge={{
        label: pkg.lastCountedAt
          ? formatAgo(pkg.lastCountedAt)
          : 'Never counted',
        tone: overdue ? 'warning' : 'secondary',
      }}
      onPress={() => navigate('Package', { packageId: pkg.id })}
    />
  );
}

export function DueScreen() {
  const cycle = useCycleCount();
  const { id: locationId } = useLocation();
  const isAdmin = hasAccess(useUser(), 'admin');
  const { ranked, overdue, countEveryDays } = cycle;

  return (
    <Screen title="What to count" scroll={false}>
      <QueryState query={useCopyState()}>
        <GroupedList
          header={
            <Group footer="Packages are ranked by the age of their last count, their value and their past losses.">
              <CoverageCell {...cycle} />
              <Row
                label="Count everything every"
                value={countOf(countEveryDays, 'day')}
                onPress={
                  isAdmin
                    ? () => navigate('LocationForm', { locationId })
                    : undefined
                }
              />
            </Group>
          }
          sections={[
            { key: 'overdue', caption: 'Overdue', data: overdue },
            {
              key: 'next',
              caption: 'Next due',
              data: ranked.slice(overdue.length),
            },
          ]}
          keyOf={({ pkg }) => pkg.id}
          renderRow={due => <DueRow {...due} />}
          empty={{
            icon: 'package',
            title: 'No stock to count',
            action: { label: 'Open Stock', onPress: () => navigate('Stock') },
          }}
        />
      </QueryState>
    </Screen>
  );
}
