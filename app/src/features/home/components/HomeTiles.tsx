import { hasAccess } from '@dispensary/domain';

import { Tile, TileGrid } from '@/components';
import { useLocation, useRecords, useUser } from '@/data';
import { navigate } from '@/navigation';

export function HomeTiles() {
  const user = useUser();
  const location = useLocation();
  const open = useRecords('audits').filter(({ status }) => status === 'open');
  const pending = useRecords('discrepancies').filter(
    ({ status }) => status === 'pending',
  );
  const rooms = useRecords('rooms').filter(room => room.active);
  const incoming = useRecords('transfers').filter(
    ({ status, toLocationId }) =>
      status === 'inTransit' && toLocationId === location.id,
  );
  return (
    <TileGrid>
      <Tile
        label="Audits"
        icon="audit"
        count={open.length}
        detail="open"
        onPress={() => navigate('Audits')}
      />
      {hasAccess(user, 'approver') && (
        <Tile
          label="Approvals"
          icon="approval"
          tone="warning"
          count={pending.length}
          detail="pending"
          onPress={() => navigate('Approvals')}
        />
      )}
      <Tile
        label="Transfers"
        icon="transfer"
        tone="success"
        count={incoming.length}
        detail="incoming"
        onPress={() => navigate('Transfers')}
      />
      <Tile
        label="Rooms"
        icon="room"
        tone="secondary"
        count={rooms.length}
        detail="in use"
        onPress={() => navigate('Rooms')}
      />
    </TileGrid>
  );
}
