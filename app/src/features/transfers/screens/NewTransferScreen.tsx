import { Screen } from '@/components';
import { useCopyState, useRecord } from '@/data';
import { QueryState } from '@/features/sync';
import type { RouteParams } from '@/navigation';

import { Packing } from '../components/Packing';

export function NewTransferScreen({ draftId }: RouteParams['NewTransfer']) {
  const draft = useRecord('transfers', draftId);
  return (
    <Screen title="New transfer" width="wide" scroll={false} compact>
      <QueryState query={useCopyState()}>
        <Packing key={draft?.id} draft={draft} />
      </QueryState>
    </Screen>
  );
}
