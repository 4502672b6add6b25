import { useSyncExternalStore } from 'react';

import { countOf } from '@dispensary/domain';

import { confirm, GroupedList, Screen, toast } from '@/components';
import { useConnection } from '@/data';
import { useClient, useUserSession } from '@/data/hooks/context';
import type { Queued } from '@/data/outbox/Outbox';
import { NOT_SAVED } from '@/data/UserSession';

import { QueuedRow } from '../components/QueuedRow';
import { SyncOverview } from '../components/SyncOverview';

const reportUnsaved = () => toast(NOT_SAVED, { tone: 'danger' });

export function SyncStatusScreen() {
  const { log } = useClient().device;
  const { outbox, sender } = useUserSession();
  const { online, offlineReason } = useConnection();
  const items = useSyncExternalStore(outbox.changed.subscribe, outbox.all);
  const refused = items.filter(({ state }) => state === 'refused');
  const waiting = items.filter(({ state }) => state === 'waiting');

  const retry = (chosen: Queued[]) =>
    outbox.retry(chosen).then(sender.start, reportUnsaved);

  async function discard(chosen: Queued[]) {
    const what = countOf(chosen.length, 'change');
    const agreed = await confirm({
      title: `Discard ${what}?`,
      message:
        'Discarded work never reaches the server. This cannot be undone.',
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (!agreed) return;
    await outbox
      .remove(chosen)
      .then(
        () => log.scoped('outbox').warning(`Discarded ${what}`),
        reportUnsaved,
      );
  }

  const sections = [
    {
      key: 'refused',
      heading: 'Refused',
      data: refused,
      actions:
        refused.length > 1
          ? [
              {
                label: 'Retry all',
                disabled: !online,
                onPress: () => retry(refused),
              },
              { label: 'Discard all', onPress: () => discard(refused) },
            ]
          : [],
      footer:
        offlineReason ??
        'These stay here until you retry or discard them. They hold up nothing else.',
    },
    {
      key: 'waiting',
      heading: 'Waiting',
      data: waiting,
      footer:
        'Saved on this device, and sent in this order as soon as the server answers.',
    },
  ];

  return (
    <Screen title="Sync" scroll={false}>
      <GroupedList
        header={<SyncOverview />}
        sections={sections.filter(({ data }) => data.length > 0)}
        keyOf={item => item.key}
        renderRow={item => (
          <QueuedRow item={item} onRetry={retry} onDiscard={discard} />
        )}
      />
    </Screen>
  );
}
