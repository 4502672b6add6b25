import { toast } from '@/components';
import { useMovePackages } from '@/features/moves/hooks/useMovePackages';
import { useRoomName } from '@/features/stock/hooks/useRoomName';

import { attempt } from '../attempt';
import { LineRow } from './LineRow';
import type { LineProps } from './reviewActions';

/** C8: a package that was found where the book does not have it. */
export function MisplacedRow(props: LineProps) {
  const { line, review } = props;
  const roomName = useRoomName();
  const movePackages = useMovePackages();
  const pkg = review.tally.packageOf(line);
  const fromRoomId = pkg?.roomId;
  const toRoomId = line.foundInRoomId;

  if (!fromRoomId || !toRoomId) {
    return (
      <LineRow
        {...props}
        badge={{ label: pkg ? 'In transit' : 'Transferred', tone: 'warning' }}
        explanation="The book has it on a transfer, so it makes no discrepancy here."
      />
    );
  }

  const move = () =>
    attempt(
      movePackages({ packageIds: [pkg.id], fromRoomId, toRoomId }).then(() =>
        toast(`Moved to ${roomName(toRoomId)}`),
      ),
    );
  return (
    <LineRow
      {...props}
      detail={`Found in ${roomName(toRoomId)}; the book has it in ${roomName(fromRoomId)}`}
      explanation={
        pkg.status === 'depleted'
          ? 'It is depleted, and can be moved once its count is approved.'
          : undefined
      }
      actions={[
        pkg.status === 'active' && {
          label: `Move to ${roomName(toRoomId)}`,
          onPress: move,
        },
      ]}
    />
  );
}
