import { EmptyState, Screen } from '@/components';
import { useCopyState } from '@/data';
import { QueryState } from '@/features/sync';
import { replace } from '@/navigation';

/** For an audit that the device copy does not hold, or not yet. */
export function MissingAudit() {
  return (
    <Screen title="Audit">
      <QueryState query={useCopyState()}>
        <EmptyState
          icon="audit"
          title="No such audit at this location"
          action={{ label: 'Show audits', onPress: () => replace('Audits') }}
        />
      </QueryState>
    </Screen>
  );
}
