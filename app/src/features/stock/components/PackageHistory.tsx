import { useState } from 'react';
import dayjs from 'dayjs';

import {
  api,
  formatDelta,
  formatQuantity,
  groupBy,
  LEDGER_KIND_LABELS,
  type LedgerEntry,
  type LedgerKind,
  MAX_BATCH,
  type Package,
  subtractQuantity,
  type UnitOfMeasure,
} from '@dispensary/domain';

import { Group, type IconName, Row } from '@/components';
import { useApiQuery, useConnection } from '@/data';
import { QueryState } from '@/features/sync';
import { formatDate, formatDateTime, joinDetails } from '@/format';

import { useRoomName } from '../hooks/useRoomName';

const PAGE = 30;
const LATEST = 3;

const ICONS: Record<LedgerKind, IconName> = {
  opening: 'package',
  sale: 'sale',
  return: 'undo',
  delivery: 'transfer',
  import: 'import',
  split: 'split',
  transfer: 'transfer',
  move: 'move',
  retag: 'barcode',
  adjustment: 'discrepancy',
};

function periodOf({ recordedAt }: LedgerEntry) {
  const days = dayjs()
    .startOf('day')
    .diff(dayjs(recordedAt).startOf('day'), 'day');
  if (days < 1) return 'Today';
  if (days < 2) return 'Yesterday';
  if (days < 7) return 'Past week';
  return days < 31 ? 'Past month' : 'Earlier';
}

function EntryRow({
  entry,
  unit,
}: {
  entry: LedgerEntry;
  unit: UnitOfMeasure;
}) {
  const roomName = useRoomName();
  const { kind, change, balance, fromRoomId, roomId } = entry;
  const steps =
    change === 0
      ? [fromRoomId, roomId].map(roomName)
      : [subtractQuantity(balance, change), balance].map(quantity =>
          formatQuantity(quantity, unit),
        );
  return (
    <Row
      icon={ICONS[kind]}
      iconTone={kind === 'adjustment' ? 'warning' : 'secondary'}
      label={LEDGER_KIND_LABELS[kind]}
      detail={joinDetails(
        formatDateTime(entry.occurredAt),
        !dayjs(entry.occurredAt).isSame(entry.recordedAt, 'day') &&
          `reported ${formatDate(entry.recordedAt)}`,
        entry.actorName,
        entry.note,
      )}
      value={[...new Set(steps)].join(' → ')}
      valueTone="default"
      badge={
        change === 0
          ? undefined
          : {
              label: formatDelta(change, unit),
              tone: change > 0 ? 'success' : 'secondary',
            }
      }
    />
  );
}

interface Props {
  pkg: Package;
  /** Only the last few entries. */
  brief?: boolean;
}

export function PackageHistory({ pkg, brief }: Props) {
  const { online } = useConnection();
  const [limit, setLimit] = useState(brief ? LATEST : PAGE);
  const history = useApiQuery(api.getPackageHistory, {
    params: { id: pkg.id },
    query: { limit },
  });
  // The shorter list stays, and with it the scroll position, while the longer one loads.
  const [shorter, setShorter] = useState(history.data);
  const data = history.data ?? shorter;

  function showEarlier() {
    setShorter(data);
    setLimit(Math.min(limit * 3, MAX_BATCH));
  }

  if (!online && !data) {
    return (
      <Group>
        <Row dimmed icon="offline" label="History needs a connection" />
      </Group>
    );
  }
  return (
    <QueryState query={{ ...history, data }}>
      {({ items, nextCursor }) => (
        <>
          {[...groupBy(items, brief ? () => 'Latest changes' : periodOf)].map(
            ([period, entries]) => (
              <Group key={period} caption={period}>
                {entries.map(entry => (
                  <EntryRow
                    key={entry.id}
                    entry={entry}
                    unit={pkg.unitOfMeasure}
                  />
                ))}
              </Group>
            ),
          )}
          {nextCursor && !brief && limit < MAX_BATCH && (
            <Group>
              <Row kind="action" label="Show earlier" onPress={showEarlier} />
            </Group>
          )}
        </>
      )}
    </QueryState>
  );
}
