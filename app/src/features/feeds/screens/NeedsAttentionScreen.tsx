import { useMemo } from 'react';

import {
  api,
  countOf,
  type FeedMovement,
  formatQuantity,
  indexBy,
  inOrderOfTime,
  LEDGER_KIND_LABELS,
  MAX_BATCH,
  type Package,
} from '@dispensary/domain';

import {
  Button,
  ButtonRow,
  confirm,
  GroupedList,
  Row,
  Screen,
  Text,
  toast,
} from '@/components';
import {
  useApiMutation,
  useApiQuery,
  useConnection,
  useDerived,
  useLocation,
} from '@/data';
import { QueryState, RefusalText } from '@/features/sync';
import { formatDateTime } from '@/format';
import { goBack, navigate } from '@/navigation';

const indexByTag = (packages: readonly Package[]) =>
  indexBy(packages, item => item.tag);

function useKeptMovements() {
  const locationId = useLocation().id;
  const query = useApiQuery(api.listMovements, {
    query: { locationId, status: 'needsAttention', limit: MAX_BATCH },
  });
  const retry = useApiMutation(api.retryMovements, { bulk: true });
  const dismissal = useApiMutation(api.dismissMovements, { bulk: true });
  const kept = useMemo(
    () => inOrderOfTime(query.data?.items ?? []),
    [query.data],
  );
  const argsFor = (chosen: FeedMovement[]) => ({
    body: { locationId, ids: chosen.map(({ id }) => id) },
  });

  async function apply(chosen: FeedMovement[]) {
    const { data } = await retry.run(argsFor(chosen));
    if (!data) return;
    const [stuck] = data.needsAttention;
    const settled = chosen.length - data.needsAttention.length;
    if (!stuck)
      toast(`${countOf(settled, 'movement')} applied`, { tone: 'success' });
    else
      toast(
        chosen.length === 1
          ? `Not applied. ${stuck.reason}`
          : `${settled} of ${chosen.length} applied`,
        { tone: 'warning' },
      );
    await query.refetch();
  }

  async function dismiss(chosen: FeedMovement[]) {
    const confirmed = await confirm({
      title: `Dismiss ${countOf(chosen.length, 'movement')}?`,
      message:
        'What is dismissed stays on record and never changes the book, even if it is sent again.',
      confirmLabel: 'Dismiss',
      destructive: true,
    });
    if (!confirmed) return;
    await dismissal.run(argsFor(chosen));
    await query.refetch();
  }

  return {
    query,
    kept,
    apply,
    dismiss,
    isRunning: retry.isRunning || dismissal.isRunning,
    error: retry.error ?? dismissal.error,
  };
}

export function NeedsAttentionScreen() {
  const { query, kept, apply, dismiss, isRunning, error } = useKeptMovements();
  const packages = useDerived('packages', indexByTag);
  const { online, offlineReason } = useConnection();
  const disabled = !online || isRunning;

  function renderMovement(movement: FeedMovement) {
    const { tag, kind, quantity, at, reason } = movement;
    const item = packages.get(tag);
    const action = (label: string) =>
      ({
        label,
        accessibilityLabel: `${label}: ${item?.productName ?? tag}`,
        size: 'small',
        kind: 'secondary',
        disabled,
      }) as const;
    return (
      <Row
        label={item?.productName ?? 'Unknown package'}
        detail={`${formatDateTime(at)} · ${reason}`}
        code={tag}
        value={formatQuantity(quantity, item?.unitOfMeasure ?? 'each')}
        valueTone="default"
        valueDetail={LEDGER_KIND_LABELS[kind]}
      >
        <ButtonRow>
          <Button {...action('Dismiss')} onPress={() => dismiss([movement])} />
          {item ? (
            <Button {...action('Apply')} onPress={() => apply([movement])} />
          ) : (
            <Button
              {...action('Add package')}
              onPress={() => navigate('PackageForm', { tag })}
            />
          )}
        </ButtonRow>
      </Row>
    );
  }

  return (
    <Screen
      title="Needs attention"
      scroll={false}
      footer={
        kept.length > 0 && (
          <>
            <RefusalText error={error} />
            {!!offlineReason && (
              <Text variant="footnote" tone="secondary" align="center">
                {offlineReason}
              </Text>
            )}
            <ButtonRow>
              <Button
                kind="secondary"
                label="Dismiss all"
                disabled={disabled}
                onPress={() => dismiss(kept)}
              />
              <Button
                label="Apply all that fit"
                disabled={disabled}
                onPress={() => apply(kept)}
              />
            </ButtonRow>
          </>
        )
      }
    >
      <QueryState query={query}>
        <GroupedList
          sections={[
            {
              key: 'kept',
              caption: 'Reported, but not in the book',
              footer:
                'Import or add the missing package, or report the missing delivery, and then apply.',
              data: kept,
            },
          ]}
          keyOf={movement => movement.id}
          renderRow={renderMovement}
          empty={{
            icon: 'done',
            title: 'Nothing needs attention',
            message:
              'A sale of an unknown tag, or of more than the book holds, would wait here.',
            action: { label: 'Done', onPress: goBack },
          }}
        />
      </QueryState>
    </Screen>
  );
}
