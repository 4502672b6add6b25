import { Screen } from '@/components';
import { useRecord } from '@/data';
import type { RouteParams } from '@/navigation';

import { Receiving } from '../components/Receiving';
import { TransferNotFound } from '../components/TransferNotFound';
import { TransferScreen } from './TransferScreen';

export function IncomingTransferScreen({
  transferId,
}: RouteParams['IncomingTransfer']) {
  const transfer = useRecord('transfers', transferId);
  if (!transfer) return <TransferNotFound />;
  // It may be cancelled, or received on another device, during the count.
  if (transfer.status !== 'inTransit')
    return <TransferScreen transferId={transferId} />;
  return (
    <Screen
      title={`Receive from ${transfer.fromLocationName}`}
      width="wide"
      scroll={false}
      compact
    >
      <Receiving transfer={transfer} />
    </Screen>
  );
}
