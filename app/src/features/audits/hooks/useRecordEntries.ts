import { useCallback } from 'react';
import { v4 as newId } from 'uuid';

import type { EntryDraft } from '@dispensary/domain';

import { useOutbox, useServerNow, useTable, useUser } from '@/data';

import { countOperation } from '../operations';

/** Keeps each stored operation far below Android's 2 MB a key. */
const ENTRIES_PER_OPERATION = 1000;

/** Gives a function that saves entries, and resolves with them once they are on disk. */
export function useRecordEntries(auditId: string) {
  const outbox = useOutbox();
  const serverNow = useServerNow();
  const audits = useTable('audits');
  const entries = useTable('counts');
  const { id, displayName: name } = useUser();

  return useCallback(
    async (...drafts: (EntryDraft | EntryDraft[])[]) => {
      const now = serverNow();
      const auditRoomId = audits.get(auditId)?.roomId;
      const counts = drafts.flat().map(draft => ({
        ...draft,
        id: newId(),
        roomId: draft.roomId ?? auditRoomId,
        countedAt: draft.countedAt ?? now,
      }));
      for (
        let start = 0;
        start < counts.length;
        start += ENTRIES_PER_OPERATION
      ) {
        await outbox.enqueue(countOperation, {
          auditId,
          counts: counts.slice(start, start + ENTRIES_PER_OPERATION),
          by: { id, name },
        });
      }
      return counts.flatMap(count => entries.get(count.id) ?? []);
    },
    [auditId, audits, entries, id, name, outbox, serverNow],
  );
}
