import { hasAccess } from '@dispensary/domain';

import { EmptyState, Screen } from '@/components';
import { useCopyState, useRecord, useUser } from '@/data';
import { QueryState } from '@/features/sync';
import { goBack, type RouteParams } from '@/navigation';

import { Packing } from '../components/Packing';

export function NewTransferScreen({
  draftId = '',
}: RouteParams['NewTransfer']) {
  const draft = useRecord('transfers', draftId);
  const isManager = hasAccess(useUser(), 'manager');
  return (
    <Screen title="New transfer" width="wide" scroll={false} compact>
      <QueryState query={useCopyState()}>
        {isManager ? (
          <Packing key={draft?.id} draft={draft} />
        ) : (
          <EmptyState
            icon="transfer"
            title="Only a manager can send stock"
            action={{ label: 'Go back', onPress: goBack }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
