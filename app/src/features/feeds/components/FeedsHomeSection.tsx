import { countOf, hasAccess, stockFreshness } from '@dispensary/domain';

import { Banner, Group, Row } from '@/components';
import { useUser } from '@/data';
import { formatAgo } from '@/format';
import { navigate } from '@/navigation';

import { useFeedStatus } from '../hooks/useFeedStatus';

export function AttentionAlert() {
  const count = useFeedStatus().data?.needsAttention;
  const isManager = hasAccess(useUser(), 'manager');
  if (!count) return null;
  return (
    <Banner
      tone="warning"
      title={`${countOf(count, 'movement needs', 'movements need')} attention`}
      message={`The book could not take what the point of sale reported.${isManager ? '' : ' Tell a manager.'}`}
      action={
        isManager
          ? { label: 'Review', onPress: () => navigate('NeedsAttention') }
          : undefined
      }
    />
  );
}

export function FeedsHomeSection() {
  const { data } = useFeedStatus();
  const onPress = hasAccess(useUser(), 'manager')
    ? () => navigate('PointOfSale')
    : undefined;
  if (!data) return null;
  const freshness = stockFreshness(data, new Date().toISOString());
  const source =
    freshness?.asOf === data.importedAsOf ? 'an import' : 'the point of sale';
  return (
    <Group caption="Stock figures">
      {freshness ? (
        <Row
          icon={freshness.stale ? 'pending' : 'done'}
          iconTone={freshness.stale ? 'warning' : 'success'}
          label={`Updated ${formatAgo(freshness.asOf)}`}
          detail={
            freshness.stale
              ? 'A count would show later sales as missing stock'
              : `From ${source}`
          }
          onPress={onPress}
        />
      ) : (
        <Row
          icon="feed"
          iconTone="secondary"
          label="No sales reported yet"
          detail="A feed or a sales file keeps the book current"
          onPress={onPress}
        />
      )}
    </Group>
  );
}
