import {
  countOf,
  type Discrepancy,
  hasAccess,
  hasOpenNotice,
  NOTICE_LABELS,
  type Transfer,
  type User,
} from '@dispensary/domain';

import type { Table } from '@/data';
import type { NotificationGateway } from '@/modules/notifications';

interface Topic<Row> {
  title: string;
  /** A record is news at the moment this turns true. */
  concerns(row: Row): boolean;
  describe(row: Row): string;
}

const GROUPING_MS = 1_500;

function discrepancyTopics(user: User): Topic<Discrepancy>[] {
  const approver = hasAccess(user, 'approver');
  return [
    {
      title: 'Approvals waiting',
      concerns: ({ status, countedBy }) =>
        approver && status === 'pending' && countedBy !== user.id,
      describe: ({ productName, countedByName }) =>
        `${productName}, counted by ${countedByName}`,
    },
    {
      title: 'Count rejected',
      concerns: ({ status, rule, countedBy, decidedBy }) =>
        status === 'rejected' &&
        rule === 'person' &&
        countedBy === user.id &&
        decidedBy !== user.id,
      describe: ({ productName, comment }) => `${productName}: ${comment}`,
    },
    {
      title: 'Push to the regulator failed',
      concerns: ({ pushStatus }) => approver && pushStatus === 'failed',
      describe: ({ productName, pushError }) => `${productName}: ${pushError}`,
    },
    {
      title: 'Notice to review',
      concerns: row => approver && hasOpenNotice(row),
      describe: ({ productName, notice }) =>
        notice ? `${productName}: ${NOTICE_LABELS[notice.cause]}` : productName,
    },
  ];
}

const incomingTransfers = (locationId: string): Topic<Transfer> => ({
  title: 'Transfer incoming',
  concerns: ({ status, toLocationId }) =>
    status === 'inTransit' && toLocationId === locationId,
  describe: ({ lines, fromLocationName }) =>
    `${countOf(lines.length, 'package')} from ${fromLocationName}`,
});

function watch<Row>(
  table: Table<Row>,
  topic: Topic<Row>,
  show: NotificationGateway['show'],
) {
  const newIds = new Set<string>();
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function announce() {
    const [first, ...others] = [...newIds]
      .map(id => table.get(id))
      .filter(row => row && topic.concerns(row));
    newIds.clear();
    timeout = undefined;
    if (!first) return;
    const more = others.length > 0 ? ` (and ${others.length} more)` : '';
    void show(topic.title, topic.describe(first) + more);
  }

  const stop = table.subscribe(changes => {
    for (const { id, before, after } of changes) {
      if (
        after &&
        topic.concerns(after) &&
        !(before && topic.concerns(before))
      ) {
        newIds.add(id);
        timeout ??= setTimeout(announce, GROUPING_MS);
      }
    }
  });
  return () => {
    stop();
    clearTimeout(timeout);
  };
}

interface Watched {
  locationId: string;
  tables: { discrepancies: Table<Discrepancy>; transfers: Table<Transfer> };
}

/** Shows one notification a topic, however many records changed together. */
export function watchForNews(
  { tables, locationId }: Watched,
  user: User,
  show: NotificationGateway['show'],
) {
  const stops = [
    ...discrepancyTopics(user).map(topic =>
      watch(tables.discrepancies, topic, show),
    ),
    watch(tables.transfers, incomingTransfers(locationId), show),
  ];
  return () => stops.forEach(stop => stop());
}
