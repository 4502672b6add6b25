import { useMemo, useSyncExternalStore } from 'react';

import type { Operation } from '../outbox/operation';
import { useUserSession, useWorkspace } from './context';

export function useOutbox() {
  const session = useUserSession();
  const { locationId } = useWorkspace().copy;
  return useMemo(
    () => ({
      enqueue: <Payload>(
        operation: Operation<Payload>,
        payload: NoInfer<Payload>,
      ) => session.enqueue(locationId, operation, payload),
      drained: (subject: string) => session.drained(subject),
    }),
    [session, locationId],
  );
}

/** How many of the user's operations are unsent: about one subject, or in all. */
export function useQueued(subject?: string) {
  const { outbox } = useUserSession();
  const { subscribe } = outbox.changed;
  return {
    waiting: useSyncExternalStore(subscribe, () =>
      outbox.count('waiting', subject),
    ),
    refused: useSyncExternalStore(subscribe, () =>
      outbox.count('refused', subject),
    ),
  };
}
