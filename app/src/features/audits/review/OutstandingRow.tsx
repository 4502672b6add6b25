import { entryDrafts, formatQuantity, roomsHolding } from '@dispensary/domain';

import { useRoomName } from '@/features/stock/hooks/useRoomName';
import { joinDetails } from '@/format';

import { LineRow } from './LineRow';
import type { LineProps } from './reviewActions';

/** C3: a package that nobody has counted, or not all of. */
export function OutstandingRow({ line, review }: LineProps) {
  const roomName = useRoomName();
  const { tally } = review;
  const pkg = tally.packageOf(line);
  if (!pkg) return null;
  const amount = (quantity: number | null) =>
    formatQuantity(quantity ?? 0, pkg.unitOfMeasure);
  const rooms = (ids: string[]) => ids.map(roomName).join(' and ');
  const product = tally.line(pkg.productId);

  function explain() {
    if (line.state === 'partial') {
      return `Partly counted: ${amount(line.rawQty)} so far. It is also kept in ${rooms(line.owedRoomIds)}.`;
    }
    if (product?.state === 'countByTag') {
      return `SKU scans found ${amount(product.rawQty)} of ${amount(product.expectedQty)} across its packages. Count each by its tag.`;
    }
    return tally.entriesOf(line.id).at(-1)?.kind === 'seen'
      ? 'Scanned, but no quantity was entered.'
      : undefined;
  }

  return (
    <LineRow
      line={line}
      review={review}
      detail={joinDetails(
        rooms(roomsHolding(pkg)),
        `Expected ${amount(line.expectedQty)}`,
      )}
      explanation={explain()}
      actions={[
        { label: 'Count', onPress: () => review.count(pkg.id) },
        line.state !== 'partial' && {
          label: 'Missing',
          onPress: () => review.decide(entryDrafts.missing(line)),
        },
        {
          label: 'Skip',
          onPress: () => review.decide(entryDrafts.skip(line, tally)),
        },
      ]}
    />
  );
}
