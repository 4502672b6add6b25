import {
  type CountPart,
  formatQuantity,
  type UnitOfMeasure,
} from '@dispensary/domain';

import { Row } from '@/components';
import { useRoomName } from '@/features/stock/hooks/useRoomName';
import { formatDateTime, joinDetails } from '@/format';

import { counterNames } from '../wording';

const METHODS = {
  total: 'Entered',
  units: 'Scanned',
  extras: 'Scanned on top',
  missing: 'Marked missing',
};

const describeMethod = ({ kind, gross, tare }: CountPart) =>
  gross === null || !tare
    ? METHODS[kind]
    : `Gross ${formatQuantity(gross, 'gram')} less tare ${formatQuantity(tare, 'gram')}`;

/** Who counted what, as rows of a group. */
export function CountParts({
  parts,
  unit,
}: {
  parts: CountPart[];
  unit: UnitOfMeasure;
}) {
  const roomName = useRoomName();
  return parts.map(part => (
    <Row
      key={part.entryIds[0]}
      label={counterNames([part])}
      detail={joinDetails(
        describeMethod(part),
        part.roomId && roomName(part.roomId),
        formatDateTime(part.lastAt),
      )}
      value={formatQuantity(part.quantity, unit)}
      valueTone="default"
    />
  ));
}
