import { useMemo } from 'react';

import { sortPackages } from '@dispensary/domain';

import { ChoiceModal } from '@/components';
import { useRoomName } from '@/features/stock/hooks/useRoomName';
import { joinDetails } from '@/format';

import type { LineProps } from './reviewActions';

/** C8: asks which package an unmatched code belongs to. */
export function LinkModal({
  line,
  review,
  onClose,
}: LineProps & { onClose: () => void }) {
  const { stock } = review.tally;
  const roomName = useRoomName();
  const options = useMemo(
    () =>
      sortPackages(
        stock.packages.filter(pkg => pkg.status !== 'inTransit'),
      ).map(pkg => ({
        value: pkg.id,
        label: pkg.productName,
        detail: joinDetails(
          pkg.tag,
          roomName(pkg.roomId),
          pkg.status === 'depleted' && 'Depleted',
        ),
      })),
    [stock, roomName],
  );

  function link(packageId: string) {
    const pkg = stock.get(packageId);
    if (pkg) void review.link(line, pkg);
  }
  return (
    <ChoiceModal
      open
      label="Link to a package"
      options={options}
      value={null}
      onChange={link}
      onClose={onClose}
    />
  );
}
