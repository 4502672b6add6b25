import { useMemo, useState } from 'react';

import {
  countOf,
  type Package,
  searchPackages,
  sortPackages,
} from '@dispensary/domain';

import { GroupedList, Modal, Row, SearchField } from '@/components';
import { useRoomName } from '@/features/stock/hooks/useRoomName';

interface Props {
  packages: readonly Package[];
  chosenIds: string[];
  onChange: (ids: string[]) => void;
  onClose: () => void;
}

export function PackageChecklist({
  packages,
  chosenIds,
  onChange,
  onClose,
}: Props) {
  const [search, setSearch] = useState('');
  const [ids, setIds] = useState(chosenIds);
  const roomName = useRoomName();
  const sorted = useMemo(() => sortPackages(packages), [packages]);
  const toggle = (id: string) =>
    setIds(ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id]);

  function done() {
    onChange(ids);
    onClose();
  }

  return (
    <Modal
      title={
        ids.length > 0
          ? `${countOf(ids.length, 'package')} chosen`
          : 'Choose packages'
      }
      confirm={{ label: 'Done', onPress: done }}
      dirty={ids !== chosenIds}
      onClose={onClose}
      scroll={false}
    >
      <SearchField
        label="Name, SKU or tag"
        value={search}
        onChange={setSearch}
      />
      <GroupedList
        topKey={search}
        sections={[{ key: 'packages', data: searchPackages(sorted, search) }]}
        keyOf={pkg => pkg.id}
        empty={{
          icon: 'search',
          title: 'No matches',
          action: { label: 'Clear search', onPress: () => setSearch('') },
        }}
        renderRow={pkg => (
          <Row
            label={pkg.productName}
            detail={roomName(pkg.roomId)}
            code={pkg.tag}
            checked={ids.includes(pkg.id)}
            onPress={() => toggle(pkg.id)}
          />
        )}
      />
    </Modal>
  );
}
