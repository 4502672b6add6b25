import { Button, ButtonRow, Row, Text } from '@/components';
import { useConnection, useLocations } from '@/data';
import type { Queued } from '@/data/outbox/Outbox';
import { formatDateTime } from '@/format';

interface Props {
  item: Queued;
  onRetry(items: Queued[]): void;
  onDiscard(items: Queued[]): void;
}

export function QueuedRow({ item, onRetry, onDiscard }: Props) {
  const { online } = useConnection();
  const location = useLocations().find(({ id }) => id === item.locationId);
  const label = item.operation.describe(item.payload);
  const detail = [
    item.queuedAt && formatDateTime(item.queuedAt),
    location?.name,
  ]
    .filter(Boolean)
    .join(' · ');

  if (item.state !== 'refused') {
    return (
      <Row label={label} detail={detail} icon="pending" iconTone="secondary" />
    );
  }
  return (
    <Row label={label} detail={detail} icon="warning" iconTone="danger">
      <Text variant="callout" tone="danger">
        {item.refusal}
      </Text>
      <ButtonRow>
        <Button
          label="Retry"
          accessibilityLabel={`Retry: ${label}`}
          kind="secondary"
          size="small"
          disabled={!online}
          onPress={() => onRetry([item])}
        />
        <Button
          label="Discard"
          accessibilityLabel={`Discard: ${label}`}
          kind="destructive"
          size="small"
          onPress={() => onDiscard([item])}
        />
      </ButtonRow>
    </Row>
  );
}
