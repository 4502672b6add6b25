import { useSyncExternalStore } from 'react';

import { useConnection } from '@/data';
import { useUserSession, useWorkspace } from '@/data/hooks/context';
import { useWhileFocused } from '@/hooks/useWhileFocused';

const SUMMARIES = {
  refused: { label: 'Needs attention', icon: 'syncProblem', tone: 'danger' },
  offline: { label: 'Working offline', icon: 'offline', tone: 'warning' },
  behind: { label: 'Not up to date', icon: 'syncProblem', tone: 'warning' },
  sending: { label: 'Syncing', icon: 'sync', tone: 'accent' },
  synced: { label: 'Up to date', icon: 'synced', tone: 'success' },
} as const;

/** The one overall state of sync. It re-renders when that changes, not on every scan. */
export function useSyncSummary() {
  const { online } = useConnection();
  const { outbox } = useUserSession();
  const workspace = useWorkspace();
  const queue = useWhileFocused(outbox.changed.subscribe, () =>
    (['refused', 'waiting'] as const).find(state => outbox.count(state) > 0),
  );
  const copy = useSyncExternalStore(workspace.statusChanged.subscribe, () =>
    workspace.status.error
      ? 'behind'
      : workspace.status.caughtUp
        ? 'synced'
        : 'sending',
  );

  if (queue === 'refused') return SUMMARIES.refused;
  if (!online) return SUMMARIES.offline;
  return queue ? SUMMARIES.sending : SUMMARIES[copy];
}
