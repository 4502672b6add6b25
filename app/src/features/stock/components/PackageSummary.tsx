import { StyleSheet, View } from 'react-native';

import { formatDelta, type Package, roomsHolding } from '@dispensary/domain';

import { Badge, Cell, Group, Text } from '@/components';
import { useRecords } from '@/data';
import { formatAgo } from '@/format';
import { space } from '@/theme';

import { useBookQuantity } from '../hooks/useBookQuantity';
import { useRoomName } from '../hooks/useRoomName';

function Fact({
  label,
  value,
  main,
}: {
  label: string;
  value: string;
  main?: boolean;
}) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.fact}
    >
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant={main ? 'title' : 'headline'} style={styles.figure}>
        {value}
      </Text>
    </View>
  );
}

/** How much, where, and when it was last counted. */
export function PackageSummary({ pkg }: { pkg: Package }) {
  const roomName = useRoomName();
  const quantity = useBookQuantity()(pkg);
  const pending = useRecords('discrepancies').find(
    ({ packageId, status }) => packageId === pkg.id && status === 'pending',
  );
  return (
    <Group
      footer={
        quantity
          ? undefined
          : 'The quantity and history show once you finish your blind count.'
      }
    >
      <Cell>
        <View>
          <Text variant="heading">{pkg.productName}</Text>
          <Text variant="code" tone="secondary" selectable>
            {pkg.tag}
          </Text>
        </View>
        <View style={styles.facts}>
          <Fact main label="Quantity" value={quantity ?? 'Hidden'} />
          <Fact
            label="Room"
            value={roomsHolding(pkg).map(roomName).join(', ') || roomName(null)}
          />
          <Fact
            label="Last count"
            value={pkg.lastCountedAt ? formatAgo(pkg.lastCountedAt) : 'Never'}
          />
        </View>
        {pending && quantity ? (
          <Badge
            tone="warning"
            label={`${formatDelta(pending.delta, pkg.unitOfMeasure)} awaiting approval`}
          />
        ) : null}
        {pkg.provisionalTag && <Badge tone="warning" label="Provisional tag" />}
      </Cell>
    </Group>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    rowGap: space.sm,
  },
  fact: { flexGrow: 1, flexShrink: 1 },
  figure: { lineHeight: 30 },
});
