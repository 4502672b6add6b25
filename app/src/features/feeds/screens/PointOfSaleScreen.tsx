import { formatCount } from '@dispensary/domain';

import { Group, Row, Screen } from '@/components';
import { useLocation } from '@/data';
import { QueryState } from '@/features/sync';
import { formatDateTime } from '@/format';
import { navigate } from '@/navigation';

import { OutboundGroup } from '../components/OutboundGroup';
import { useFeedStatus } from '../hooks/useFeedStatus';

const timeOrNone = (at: string | null) =>
  at ? formatDateTime(at) : 'None yet';

export function PointOfSaleScreen() {
  const status = useFeedStatus();
  return (
    <Screen title="Point of sale" subtitle={useLocation().name}>
      <QueryState query={status}>
        {({ lastMovementAt, importedAsOf, needsAttention }) => (
          <Group>
            <Row label="Latest movement" value={timeOrNone(lastMovementAt)} />
            <Row label="Latest stock export" value={timeOrNone(importedAsOf)} />
            <Row
              label="Needs attention"
              value={formatCount(needsAttention)}
              valueTone={needsAttention > 0 ? 'warning' : 'secondary'}
              onPress={() => navigate('NeedsAttention')}
            />
          </Group>
        )}
      </QueryState>
      <Group
        caption="Sales in"
        footer="Any one of these keeps the book current."
      >
        <Row
          icon="key"
          label="Feed keys"
          detail="Your platform reports each sale as it happens"
          onPress={() => navigate('FeedKeys')}
        />
        <Row
          icon="sale"
          label="Load a sales file"
          detail="Sales by line item, as often as you like"
          onPress={() => navigate('SalesFile')}
        />
        <Row
          icon="import"
          label="Import stock again"
          detail="A fresh export, just before a count"
          onPress={() => navigate('Import')}
        />
      </Group>
      <OutboundGroup />
    </Screen>
  );
}
