import { memo } from 'react';

import {
  type AuditLine,
  formatQuantity,
  type Package,
} from '@dispensary/domain';

import { Row } from '@/components';
import { joinDetails } from '@/format';

import { identityOfLine, statusOfLine, whoCounted } from './describeLine';

interface Props {
  line: AuditLine;
  pkg: Package | undefined;
  userId: string;
  blind: boolean;
  selected: boolean;
  onSelect: (lineId: string) => void;
}

export const LineRow = memo(function LineRow({
  line,
  pkg,
  userId,
  blind,
  selected,
  onSelect,
}: Props) {
  const { name, code, unit } = identityOfLine(line, pkg);
  const status = statusOfLine(line, unit, blind);
  const expected =
    blind || line.unmatched
      ? undefined
      : formatQuantity(line.expectedQty, unit);
  const counted =
    line.countedQty === null || (blind && line.bySku)
      ? undefined
      : formatQuantity(line.countedQty, unit);
  const isCompared = line.delta !== null || line.state === 'countByTag';
  const remarks = [
    line.foundInRoomId && 'Booked in another room',
    line.productId && 'All packages, by SKU',
    line.bySku && 'Counted by SKU',
    whoCounted(line, unit, userId),
  ];

  return (
    <Row
      label={name}
      code={code}
      detail={joinDetails(...remarks)}
      icon={
        line.packageId ? (unit === 'gram' ? 'weigh' : 'package') : 'barcode'
      }
      iconTone={status ? 'default' : 'secondary'}
      iconBadge={status}
      value={status ? counted : expected}
      valueTone={status?.tone}
      valueDetail={isCompared && expected ? `of ${expected}` : status?.label}
      dimmed={!status}
      selected={selected}
      chevron={false}
      onPress={() => onSelect(line.id)}
    />
  );
});
