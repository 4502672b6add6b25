import { useState } from 'react';

import {
  api,
  type ApprovalRules,
  describeRuleChanges,
  describeRuleValue,
  isRuleOn,
  type Location,
  locationRulesSchema,
  RULE_SENTENCES,
  type RuleChange,
  rulesAt,
  unique,
} from '@dispensary/domain';

import { Group, Row, Screen, Text } from '@/components';
import { useApiQuery, useLocations } from '@/data';
import { QueryState } from '@/features/sync';
import { formatDateTime } from '@/format';

import { RulesModal } from '../components/RulesModal';

const RULE_NAMES = unique([
  'autoApproveUnits',
  ...locationRulesSchema.keyof().options,
] as const);

/** The organization's rules that are on, or those in which a location departs from them. */
function sentencesFor(saved: ApprovalRules, locationId: string | null) {
  const rules = rulesAt(saved, locationId);
  return RULE_NAMES.filter(name =>
    locationId
      ? name in (saved.overrides[locationId] ?? {})
      : isRuleOn(rules[name]),
  ).map(name => {
    const { lead, value } = RULE_SENTENCES[name];
    if (!isRuleOn(rules[name])) return `Off here: ${lead}${value ? '…' : '.'}`;
    return value
      ? `${lead} ${describeRuleValue(name, rules[name])}.`
      : `${lead}.`;
  });
}

function ChangeRow({
  change: { at, byName, before, after },
}: {
  change: RuleChange;
}) {
  const locations = useLocations();
  const place = (id: string) =>
    locations.find(location => location.id === id)?.name ?? 'A closed location';
  return (
    <Row label={byName} value={formatDateTime(at)}>
      {describeRuleChanges(before, after).map(
        ({ locationId, lead, from, to }) => (
          <Text
            key={`${locationId} ${lead}`}
            variant="footnote"
            tone="secondary"
          >
            {locationId ? `${place(locationId)} · ` : ''}
            {lead}: <Text variant="footnote">{`${from} → ${to}`}</Text>
          </Text>
        ),
      )}
    </Row>
  );
}

export function ApprovalRulesScreen() {
  const rules = useApiQuery(api.getApprovalRules);
  const changes = useApiQuery(api.listRuleChanges, { query: {} });
  const locations = useLocations();
  const [editing, setEditing] = useState<{ location: Location | null }>();

  return (
    <Screen title="Approval rules">
      <QueryState query={rules}>
        {saved => (
          <>
            <Group
              caption="All locations"
              footer="Changes apply to counts submitted from then on."
            >
              {sentencesFor(saved, null).map(sentence => (
                <Row key={sentence} label={sentence} />
              ))}
              <Row
                kind="action"
                label="Edit rules"
                onPress={() => setEditing({ location: null })}
              />
            </Group>
            <Group caption="By location">
              {locations.map(location => (
                <Row
                  key={location.id}
                  icon="location"
                  label={location.name}
                  detail={
                    sentencesFor(saved, location.id).join('\n') ||
                    'Follows the rules above'
                  }
                  onPress={() => setEditing({ location })}
                />
              ))}
            </Group>
            <QueryState query={changes}>
              {({ items }) => (
                <Group
                  caption="Changes"
                  empty={{
                    title: 'No changes yet',
                    message: 'Each change is kept here with its author.',
                  }}
                >
                  {items.map(change => (
                    <ChangeRow key={change.id} change={change} />
                  ))}
                </Group>
              )}
            </QueryState>
            {editing && (
              <RulesModal
                saved={saved}
                {...editing}
                onClose={() => setEditing(undefined)}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
