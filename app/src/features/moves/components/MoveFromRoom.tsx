import { useMemo, useState } from 'react';

import { countOf, type Package, roomMoveProblem } from '@dispensary/domain';

import { confirm, GroupedList, Modal, Row, toast } from '@/components';
import { ScanPanel } from '@/features/scanning';
import { useBookQuantity } from '@/features/stock/hooks/useBookQuantity';
import { goBack } from '@/navigation';

import { useGuardScans } from '../hooks/useGuardScans';
import { useMovePackages } from '../hooks/useMovePackages';
import { usePackageScans } from '../hooks/usePackageScans';
import type { RoomStock } from '../hooks/useRoomStock';
import { RoomList } from './RoomList';

interface Props {
  source: RoomStock;
  destinations: RoomStock[];
  onChangeSource: () => void;
}

export function MoveFromRoom({ source, destinations, onChangeSource }: Props) {
  const quantityOf = useBookQuantity();
  const movePackages = useMovePackages();
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string>>(new Set());
  const [isPicking, setPicking] = useState(false);
  const [chosen, others] = useMemo(
    () =>
      chosenIds.size === 0
        ? [[], source.packages]
        : [
            source.packages.filter(item => chosenIds.has(item.id)),
            source.packages.filter(item => !chosenIds.has(item.id)),
          ],
    [source.packages, chosenIds],
  );
  const markSaved = useGuardScans(chosen.length > 0);

  const choose = (items: Package[]) =>
    setChosenIds(ids => new Set([...ids, ...items.map(item => item.id)]));
  const putBack = (item: Package) =>
    setChosenIds(ids => new Set([...ids].filter(id => id !== item.id)));
  const scans = usePackageScans(
    item => roomMoveProblem(item, source),
    item => {
      choose([item]);
      return chosenIds.has(item.id) ? 'repeat' : 'match';
    },
  );

  async function moveTo(room: RoomStock) {
    setPicking(false);
    const what = countOf(chosen.length, 'package');
    if (
      !(await confirm({
        title: `Move ${what}?`,
        message: `From ${source.name} to ${room.name}.`,
        confirmLabel: 'Move',
      }))
    )
      return;
    try {
      await movePackages({
        packageIds: chosen.map(item => item.id),
        fromRoomId: source.id,
        toRoomId: room.id,
      });
    } catch (error) {
      return toast((error as Error).message, { tone: 'danger' });
    }
    markSaved();
    toast(`Moved ${what} to ${room.name}`, { tone: 'success' });
    goBack();
  }

  return (
    <>
      <ScanPanel
        {...scans}
        candidates={source.packages}
        action={{
          label: `Move ${chosen.length}`,
          disabled: chosen.length === 0,
          onPress: () => setPicking(true),
        }}
      >
        <GroupedList
          sections={[
            { key: 'chosen', caption: 'To move', data: chosen },
            {
              key: 'others',
              caption: `In ${source.name}`,
              actions: [{ label: 'Choose all', onPress: () => choose(others) }],
              data: others,
            },
          ]}
          screenful={7}
          keyOf={item => item.id}
          renderRow={item => (
            <Row
              label={item.productName}
              code={item.tag}
              value={quantityOf(item)}
              checked={chosenIds.has(item.id)}
              onPress={() =>
                chosenIds.has(item.id) ? putBack(item) : choose([item])
              }
            />
          )}
          empty={{
            title: `Nothing to move in ${source.name}`,
            action: { label: 'Choose another room', onPress: onChangeSource },
          }}
        />
      </ScanPanel>
      {isPicking && (
        <Modal
          title="To which room?"
          scroll={false}
          onClose={() => setPicking(false)}
        >
          <RoomList
            rooms={destinations}
            emptyTitle="No other room yet"
            onPick={moveTo}
          />
        </Modal>
      )}
    </>
  );
}
