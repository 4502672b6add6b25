import {
  type AuditLine,
  describeComment,
  formatDelta,
  formatQuantity,
  roomsHolding,
  sumQuantities,
  type Tally,
} from '@dispensary/domain';

import { Text } from '@/components';
import { useRecords, useUser } from '@/data';
import { useRoomName } from '@/features/stock/hooks/useRoomName';

import { identityOfLine, whoCounted } from './describeLine';

interface Props {
  line: AuditLine;
  tally: Tally;
  blind: boolean;
}

/** Whatever makes this line more than a plain count. */
export function LineNotes({ line, tally, blind }: Props) {
  const user = useUser();
  const roomName = useRoomName();
  const pkg = tally.stock.get(line.id);
  const { unit } = identityOfLine(line, tally.packageOf(line));
  const rooms = pkg ? roomsHolding(pkg) : [];
  const listed = (roomIds: string[]) => roomIds.map(roomName).join(' and ');
  const moved = sumQuantities(line.carried.map(({ change }) => change));
  const counters = whoCounted(line, unit, user.id);

  const recounted = useRecords('discrepancies').find(
    item => item.recountAuditId === line.auditId && item.packageId === line.id,
  );

  const notes = [
    recounted && describeComment(recounted),
    line.unmatched && 'You can link this code to a package in Review.',
    line.state === 'away' && 'In transit, so its count changes nothing here.',
    pkg?.status === 'depleted' &&
      !blind &&
      'The book has this package as used up.',
    line.foundInRoomId && `The book has it in ${listed(rooms)}.`,
    rooms.length > 1 && `Kept in ${listed(rooms)}.`,
    line.owedRoomIds.length > 0 &&
      `Count it in ${listed(line.owedRoomIds)} too.`,
    line.productId &&
      (blind || line.state === 'countByTag') &&
      'Several packages share this SKU. If their total differs, count each by its tag.',
    line.rawQty !== null &&
      moved !== 0 &&
      !(blind && line.bySku) &&
      `Counted ${formatQuantity(line.rawQty, unit)}, then stock changed by ${formatDelta(moved, unit)}.`,
    counters && `${counters}.`,
    line.state === 'conflict' && 'Settle it in Review.',
  ].filter(Boolean);

  if (notes.length === 0) return null;
  return (
    <Text variant="footnote" tone="secondary">
      {notes.join(' ')}
    </Text>
  );
}
