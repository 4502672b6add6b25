import { api, type FeedKey } from '@dispensary/domain';

import { Button, confirm, Group, Row, Screen } from '@/components';
import {
  useApiMutation,
  useApiQuery,
  useConnection,
  useLocation,
} from '@/data';
import { QueryState, RefusalText } from '@/features/sync';
import { formatAgo, formatDate } from '@/format';
import { navigate } from '@/navigation';

export function FeedKeysScreen() {
  const location = useLocation();
  const { online, offlineReason } = useConnection();
  const query = useApiQuery(api.listFeedKeys, {
    query: { locationId: location.id },
  });
  const revocation = useApiMutation(api.revokeFeedKey);
  const keys = [...(query.data?.items ?? [])].sort((a, b) =>
    b.createdAt.localeCompare(a.createdAt),
  );
  const newKey = {
    label: 'New feed key',
    disabled: !online,
    onPress: () => navigate('NewFeedKey'),
  };

  async function revoke({ id, name }: FeedKey) {
    const confirmed = await confirm({
      title: `Revoke ${name}?`,
      message:
        'Whatever uses this key can no longer report sales. This cannot be undone.',
      confirmLabel: 'Revoke',
      destructive: true,
    });
    if (!confirmed) return;
    await revocation.run({ params: { id }, body: {} });
    await query.refetch();
  }

  return (
    <Screen
      title="Feed keys"
      subtitle={location.name}
      actions={[{ ...newKey, icon: 'add' }]}
    >
      <RefusalText error={revocation.error} />
      <QueryState query={query}>
        <Group
          footer={
            offlineReason ??
            `A key can report sales at ${location.name}, and read its approved adjustments and moves. It can do nothing else.`
          }
          empty={{
            icon: 'key',
            title: 'No feed keys',
            message: 'Make one for each system that reports sales.',
            action: newKey,
          }}
        >
          {keys
            .filter(key => !key.revokedAt)
            .map(key => (
              <Row
                key={key.id}
                icon="key"
                label={key.name}
                detail={`Ends in ${key.ending} · ${key.lastUsedAt ? `used ${formatAgo(key.lastUsedAt)}` : 'never used'}`}
                trailing={
                  <Button
                    kind="destructive"
                    size="small"
                    label="Revoke"
                    accessibilityLabel={`Revoke ${key.name}`}
                    disabled={!online || revocation.isRunning}
                    onPress={() => revoke(key)}
                  />
                }
              />
            ))}
        </Group>
        {keys.some(key => key.revokedAt) && (
          <Group caption="Revoked">
            {keys.map(
              ({ id, name, revokedAt }) =>
                revokedAt && (
                  <Row
                    key={id}
                    dimmed
                    icon="key"
                    label={name}
                    value={formatDate(revokedAt)}
                  />
                ),
            )}
          </Group>
        )}
      </QueryState>
    </Screen>
  );
}
