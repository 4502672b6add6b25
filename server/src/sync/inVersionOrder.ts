import type { LocationAdvanced } from '@dispensary/domain';

/** One transaction's events. They are left out if there are too many. */
export interface Announcement {
  advance: LocationAdvanced;
  events: [name: string, record: object][];
}

/** A process that died after its commit never announces it. */
const PATIENCE_MS = 500;

interface Queue {
  told: number;
  early: Announcement[];
}

/** Announcements from several processes overtake each other. This holds one until those before it are told. */
export function inVersionOrder(tell: (announcement: Announcement) => void) {
  const queues = new Map<string, Queue>();

  function release(queue: Queue, overdue = 0) {
    while (queue.early[0]) {
      const { version } = queue.early[0].advance;
      if (version > Math.max(queue.told + 1, overdue)) return;
      queue.told = version;
      tell(queue.early.shift()!);
    }
  }

  return (announcement: Announcement) => {
    const { locationId, version } = announcement.advance;
    const queue = queues.get(locationId) ?? { told: version - 1, early: [] };
    queues.set(locationId, queue);
    // Its records are older than some that devices hold, and the gap made them fetch it.
    if (version <= queue.told) return tell({ ...announcement, events: [] });

    queue.early.push(announcement);
    queue.early.sort((a, b) => a.advance.version - b.advance.version);
    release(queue);
    if (queue.told < version)
      setTimeout(release, PATIENCE_MS, queue, version).unref();
  };
}
