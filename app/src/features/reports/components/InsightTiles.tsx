import {
  api,
  countOf,
  formatCost,
  formatProgress,
  formatShare,
  formatUnitsAndGrams,
  type Insights,
} from '@dispensary/domain';

import { Tile, TileGrid } from '@/components';
import { useLocation, useReadAhead } from '@/data';
import { useCycleCount } from '@/features/audits/hooks/useCycleCount';
import { navigate } from '@/navigation';

export function InsightTiles({
  insights: { from, to, loss, accuracy },
}: {
  insights: Insights;
}) {
  const { ranked, overdue } = useCycleCount();
  const total = ranked.length;
  const covered = total - overdue.length;
  useReadAhead(api.listLosses, {
    query: { locationId: useLocation().id, from, to },
  });
  const openLosses = () => navigate('Losses', { from, to });
  return (
    <TileGrid>
      <Tile
        icon="cost"
        tone="danger"
        label="Lost at cost"
        count={
          loss.uncosted > 0 && loss.uncosted === loss.count
            ? '–'
            : formatCost(Math.round(loss.cost)).replace('.00', '')
        }
        detail={
          loss.uncosted > 0
            ? `${loss.uncosted} with no cost`
            : countOf(loss.count, 'loss', 'losses')
        }
        onPress={openLosses}
      />
      <Tile
        icon="discrepancy"
        tone="warning"
        label="Losses"
        count={loss.count}
        detail={formatUnitsAndGrams(loss)}
        onPress={openLosses}
      />
      <Tile
        icon="done"
        tone="success"
        label="Count accuracy"
        count={formatShare(accuracy.matched, accuracy.counted)}
        detail={formatProgress(accuracy.matched, accuracy.counted)}
        onPress={() => navigate('Accuracy', { from, to })}
      />
      <Tile
        icon="calendar"
        label="Coverage now"
        count={formatShare(covered, total)}
        detail={formatProgress(covered, total)}
        onPress={() => navigate('Due')}
      />
    </TileGrid>
  );
}
