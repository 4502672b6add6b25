import { useCallback, useMemo, useState } from 'react';

import {
  countOf,
  hasAccess,
  packagesInScope,
  searchPackages,
} from '@dispensary/domain';

import { EmptyState, FilterChips, GroupedList, Screen } from '@/components';
import { useCopyState, useRecord, useUser } from '@/data';
import { QueryState } from '@/features/sync';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { navigate } from '@/navigation';
import { useIsDesk } from '@/theme';

import { PackageDetail } from '../components/PackageDetail';
import { PackageRow } from '../components/PackageRow';
import { useBookQuantity } from '../hooks/useBookQuantity';
import { useRoomName } from '../hooks/useRoomName';
import { useRoomOptions } from '../hooks/useRoomOptions';
import { onShelvesOf, useSortedStock } from '../hooks/useSortedStock';

const ALL_ROOMS = '';
const IMPORT = {
  icon: 'import',
  label: 'Import stock',
  onPress: () => navigate('Import'),
} as const;

export function StockScreen() {
  const isDesk = useIsDesk();
  const isManager = hasAccess(useUser(), 'manager');
  const copy = useCopyState();
  const stock = useSortedStock();
  const roomName = useRoomName();
  const quantityOf = useBookQuantity();
  const rooms = useRoomOptions();

  const [roomId, setRoomId] = useState(ALL_ROOMS);
  const [search, setSearch] = useState('');
  const query = useAfterPaint(search.trim());
  const sections = useMemo(() => {
    const found = searchPackages(stock, query);
    const onShelves = roomId
      ? packagesInScope({ roomId, category: null, packageIds: null }, found)
      : onShelvesOf(found);
    const gone = query ? found.filter(pkg => pkg.status !== 'active') : [];
    return [
      {
        key: 'shelves',
        caption: countOf(onShelves.length, 'package'),
        data: onShelves,
      },
      { key: 'gone', caption: 'Depleted or in transit', data: gone },
    ];
  }, [stock, query, roomId]);

  const [selectedId, setSelectedId] = useState('');
  const selected = useRecord('packages', selectedId);
  const open = useCallback(
    (packageId: string) =>
      isDesk ? setSelectedId(packageId) : navigate('Package', { packageId }),
    [isDesk],
  );

  function showAll() {
    setSearch('');
    setRoomId(ALL_ROOMS);
  }

  const add = {
    icon: 'add',
    label: 'Add package',
    onPress: () => navigate('PackageForm', roomId ? { roomId } : {}),
  } as const;
  const empty =
    query || roomId
      ? {
          title: 'No package matches',
          message: 'Try part of a name, a SKU or the end of a tag.',
          action: { label: 'Show all stock', onPress: showAll },
        }
      : {
          title: 'No stock yet',
          message: `${isManager ? 'Import' : 'A manager can import'} the store’s packages from a file.`,
          action: isManager
            ? IMPORT
            : { label: 'Check again', onPress: copy.refetch },
        };

  return (
    <Screen
      title="Stock"
      actions={isManager ? [IMPORT, add] : []}
      search={{
        value: search,
        onChange: setSearch,
        label: 'Search by name, SKU or tag',
      }}
      scroll={false}
      detail={
        selected ? (
          <PackageDetail pkg={selected} />
        ) : (
          stock.length > 0 && (
            <EmptyState
              icon="package"
              title="Choose a package"
              message="Its quantity and history show here."
            />
          )
        )
      }
    >
      {rooms.length > 1 && (
        <FilterChips
          label="Room"
          options={[{ value: ALL_ROOMS, label: 'All rooms' }, ...rooms]}
          value={roomId}
          onChange={setRoomId}
        />
      )}
      <QueryState query={copy}>
        {() => (
          <GroupedList
            topKey={`${roomId} ${query}`}
            sections={sections}
            keyOf={pkg => pkg.id}
            renderRow={pkg => (
              <PackageRow
                pkg={pkg}
                quantity={quantityOf(pkg)}
                roomName={roomName(pkg.roomId)}
                selected={isDesk && pkg.id === selectedId}
                onOpen={open}
              />
            )}
            empty={empty}
          />
        )}
      </QueryState>
    </Screen>
  );
}
