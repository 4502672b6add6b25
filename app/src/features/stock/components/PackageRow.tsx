import { memo } from 'react';

import type { Package } from '@dispensary/domain';

import { Row } from '@/components';

interface Props {
  pkg: Package;
  /** Undefined while it is being counted blind. */
  quantity: string | undefined;
  roomName: string;
  selected?: boolean;
  onOpen: (packageId: string) => void;
}

export const PackageRow = memo(function PackageRow({
  pkg,
  quantity,
  roomName,
  selected,
  onOpen,
}: Props) {
  const isActive = pkg.status === 'active';
  return (
    <Row
      label={pkg.productName}
      code={pkg.tag}
      value={quantity ?? 'Hidden'}
      valueTone={quantity && isActive ? 'default' : 'secondary'}
      valueDetail={pkg.status === 'depleted' ? 'Depleted' : roomName}
      dimmed={!isActive}
      selected={selected}
      onPress={() => onOpen(pkg.id)}
    />
  );
});
