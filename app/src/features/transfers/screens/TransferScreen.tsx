import { hasAccess } from '@dispensary/domain';

import { Button, Group, Row, Screen } from '@/components';
import { useLocation, useRecord, useUser } from '@/data';
import { formatDateTime } from '@/format';
import { navigate, type RouteParams } from '@/navigation';

import { SenderActions } from '../components/SenderActions';
import { TransferLines } from '../components/TransferLines';
import { TransferNotFound } from '../components/TransferNotFound';
import { MANIFEST_NOTE, transferBadge, transferTitle } from '../wording';

export function TransferScreen({ transferId }: RouteParams['Transfer']) {
  const here = useLocation().id;
  const isManager = hasAccess(useUser(), 'manager');
  const transfer = useRecord('transfers', transferId);
  if (!transfer) return <TransferNotFound />;

  const { status, sentAt, receivedAt, note } = transfer;
  const isSender = isManager && transfer.fromLocationId === here;
  const canReceive = status === 'inTransit' && transfer.toLocationId === here;
  const { label, tone } = transferBadge(transfer);

  return (
    <Screen
      title={transferTitle(transfer, here)}
      scroll={false}
      footer={
        canReceive ? (
          <Button
            icon="scan"
            label="Receive"
            onPress={() => navigate('IncomingTransfer', { transferId })}
          />
        ) : (
          isSender &&
          status === 'draft' && (
            <Button
              label="Edit and send"
              onPress={() => navigate('NewTransfer', { draftId: transferId })}
            />
          )
        )
      }
    >
      <TransferLines
        transfer={transfer}
        header={
          <Group footer={MANIFEST_NOTE}>
            <Row label="Status" value={label} valueTone={tone} />
            <Row
              label="Created"
              detail={transfer.createdByName}
              value={formatDateTime(transfer.createdAt)}
            />
            {!!sentAt && <Row label="Sent" value={formatDateTime(sentAt)} />}
            {!!receivedAt && (
              <Row label="Arrived" value={formatDateTime(receivedAt)} />
            )}
            <Row
              label="Manifest"
              value={transfer.manifestNumber || 'Not recorded'}
            />
            {!!note && <Row label="Note" detail={note} />}
          </Group>
        }
        footer={isSender && <SenderActions transfer={transfer} />}
      />
    </Screen>
  );
}
