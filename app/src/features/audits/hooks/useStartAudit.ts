import { v4 as newId } from 'uuid';

import type { NewAudit } from '@dispensary/domain';

import { useLocation, useOutbox, useServerNow, useUser } from '@/data';

import { startAuditOperation } from '../operations';

/** Gives a function that starts an audit, online or not, and resolves with its id. */
export function useStartAudit() {
  const outbox = useOutbox();
  const serverNow = useServerNow();
  const location = useLocation();
  const user = useUser();

  return async (options: Omit<NewAudit, 'id' | 'locationId' | 'startedAt'>) => {
    const id = newId();
    await outbox.enqueue(startAuditOperation, {
      audit: {
        ...options,
        id,
        locationId: location.id,
        startedAt: serverNow(),
      },
      by: { id: user.id, name: user.displayName },
    });
    return id;
  };
}
