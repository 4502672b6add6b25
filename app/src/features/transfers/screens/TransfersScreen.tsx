import { countOf, hasAccess, type Transfer } from '@dispensary/domain';

import { Button, GroupedList, Row, Screen } from '@/components';
import { useCopyState, useLocation, useRecords, useUser } from '@/data';
import { QueryState } from '@/features/sync';
import { formatDateTime } from '@/format';
import { navigate } from '@/navigation';

import { transferBadge, transferTitle } from '../wording';

const NEW_TRANSFER = {
  label: 'New transfer',
  onPress: () => navigate('NewTransfer', {}),
};

const isOpen = ({ status }: Transfer) =>
  status === 'draft' || status === 'inTransit';
const openThenNewest = (a: Transfer, b: Transfer) =>
  Number(isOpen(b)) - Number(isOpen(a)) ||
  b.createdAt.localeCompare(a.createdAt);

export function TransfersScreen() {
  const copy = useCopyState();
  const here = useLocation().id;
  const isManager = hasAccess(useUser(), 'manager');
  const transfers = [...useRecords('transfers')].sort(openThenNewest);

  return (
    <Screen
      title="Transfers"
      scroll={false}
      footer={
        isManager &&
        transfers.length > 0 && <Button icon="add" {...NEW_TRANSFER} />
      }
    >
      <QueryState query={copy}>
        <GroupedList
          sections={[
            {
              key: 'incoming',
              caption: 'Incoming',
              data: transfers.filter(
                transfer => transfer.toLocationId === here,
              ),
            },
            {
              key: 'outgoing',
              caption: 'Outgoing',
              data: transfers.filter(
                transfer => transfer.fromLocationId === here,
              ),
            },
          ]}
          keyOf={transfer => transfer.id}
          renderRow={transfer => (
            <Row
              icon="transfer"
              label={transferTitle(transfer, here)}
              detail={`${countOf(transfer.lines.length, 'package')} · ${formatDateTime(transfer.sentAt ?? transfer.createdAt)}`}
              badge={transferBadge(transfer)}
              onPress={() => navigate('Transfer', { transferId: transfer.id })}
            />
          )}
          empty={{
            icon: 'transfer',
            title: 'No transfers yet',
            message: 'Stock sent to or from your other locations shows here.',
            action: isManager
              ? NEW_TRANSFER
              : { label: 'Check again', onPress: copy.refetch },
          }}
        />
      </QueryState>
    </Screen>
  );
}
