import { EmptyState, Screen } from '@/components';
import { useCopyState } from '@/data';
import { QueryState } from '@/features/sync';
import { replace } from '@/navigation';

export function TransferNotFound() {
  return (
    <Screen title="Transfer">
      <QueryState query={useCopyState()}>
        <EmptyState
          icon="transfer"
          title="No such transfer at this location"
          action={{
            label: 'Show transfers',
            onPress: () => replace('Transfers'),
          }}
        />
      </QueryState>
    </Screen>
  );
}
