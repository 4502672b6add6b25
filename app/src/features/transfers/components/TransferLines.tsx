import type { ReactNode } from 'react';

import {
  countOf,
  formatDelta,
  formatQuantity,
  hasAccess,
  indexBy,
  type Transfer,
  type TransferLine,
} from '@dispensary/domain';

import { GroupedList, Row } from '@/components';
import { useRecords, useUser } from '@/data';
import { useStockIndex } from '@/features/audits/hooks';
import { navigate } from '@/navigation';

interface Props {
  transfer: Transfer;
  header: ReactNode;
  footer: ReactNode;
}

export function TransferLines({ transfer, ...around }: Props) {
  const stock = useStockIndex();
  const isApprover = hasAccess(useUser(), 'approver');
  const differences = indexBy(
    useRecords('discrepancies').filter(
      item => item.transferId === transfer.id && !item.reversesId,
    ),
    item => item.packageId,
  );

  function renderRow({
    packageId,
    productName,
    tag,
    sentQty,
    receivedQty,
    unitOfMeasure: unit,
  }: TransferLine) {
    const item = stock.get(packageId);
    const difference = differences.get(packageId);
    const openPackage = item && (() => navigate('Package', { packageId }));
    return (
      <Row
        label={productName}
        code={item?.tag ?? tag}
        detail={
          item?.provisionalTag && item.quantity > 0
            ? 'Needs its real tag'
            : undefined
        }
        value={formatQuantity(receivedQty ?? sentQty, unit)}
        valueDetail={
          receivedQty === null
            ? undefined
            : `of ${formatQuantity(sentQty, unit)} sent`
        }
        badge={
          difference && {
            label: `${formatDelta(difference.delta, unit)} ${difference.status}`,
            tone: difference.status === 'pending' ? 'warning' : 'secondary',
          }
        }
        onPress={
          difference && isApprover
            ? () => navigate('Discrepancy', { discrepancyId: difference.id })
            : openPackage
        }
      />
    );
  }

  return (
    <GroupedList
      {...around}
      sections={[
        {
          key: 'lines',
          caption: countOf(transfer.lines.length, 'package'),
          data: transfer.lines,
        },
      ]}
      keyOf={line => line.packageId}
      renderRow={renderRow}
    />
  );
}
