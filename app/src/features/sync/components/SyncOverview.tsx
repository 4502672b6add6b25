import { useState, useSyncExternalStore } from 'react';

import { countOf } from '@dispensary/domain';

import { Group, Row } from '@/components';
import { useConnection, useQueued } from '@/data';
import { useClient, useWorkspace } from '@/data/hooks/context';
import { formatDateTime } from '@/format';
import { navigate } from '@/navigation';
import { useAppSelector } from '@/redux/useAppSelector';

import { useSyncSummary } from '../hooks/useSyncSummary';

function describeClock(offsetMs: number) {
  const minutes = Math.round(Math.abs(offsetMs) / 60_000);
  if (minutes < 2) return undefined;
  return `This device’s clock is ${countOf(minutes, 'minute')} ${offsetMs > 0 ? 'slow' : 'fast'}. Counts are recorded in the server’s time.`;
}

function describeQueue({ waiting, refused }: ReturnType<typeof useQueued>) {
  if (refused > 0) return `The server refused ${countOf(refused, 'change')}`;
  if (waiting > 0) return `${countOf(waiting, 'change')} waiting to be sent`;
  return 'Nothing is waiting to be sent';
}

export function SyncOverview() {
  const { device } = useClient();
  const workspace = useWorkspace();
  const { live, error } = useSyncExternalStore(
    workspace.statusChanged.subscribe,
    () => workspace.status,
  );
  const syncedAt = useAppSelector(
    state => state.device.syncedAt[workspace.copy.locationId],
  );
  const offsetMs = useAppSelector(state => state.device.clockOffsetMs);
  const { online } = useConnection();
  const { label, icon, tone } = useSyncSummary();
  const queued = useQueued();
  const [syncing, setSyncing] = useState(false);

  async function syncNow() {
    setSyncing(true);
    await Promise.all([device.reachability.check(), workspace.sync()]);
    setSyncing(false);
  }

  return (
    <>
      <Group footer={describeClock(offsetMs)}>
        <Row
          label={label}
          detail={describeQueue(queued)}
          icon={icon}
          iconTone={tone}
        />
        <Row
          label="Last sync"
          value={syncedAt ? formatDateTime(syncedAt) : 'Never'}
        />
        <Row
          label="Live updates"
          value={live && online ? 'On' : 'Reconnecting'}
        />
        <Row
          label="Server"
          detail={device.serverUrl}
          value={online ? 'Answering' : 'Not answering'}
        />
        {online && error && <Row label="Last error" detail={error.message} />}
      </Group>
      <Group>
        <Row
          label={syncing ? 'Checking…' : 'Sync now'}
          kind="action"
          disabled={syncing}
          onPress={syncNow}
        />
        <Row label="Log" onPress={() => navigate('Log')} />
      </Group>
    </>
  );
}
