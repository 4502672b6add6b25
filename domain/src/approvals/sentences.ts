import { unique } from '../collections';
import { formatCost, formatQuantity } from '../quantity';
import { countOf } from '../wording';
import {
  type ApprovalRules,
  type LocationRules,
  rulesAt,
  ruleSettingsSchema,
} from './settings';

export type RuleName = keyof LocationRules;

const amount = (limit: number) =>
  countOf(limit, 'unit or gram', 'units or grams');
const anyOf = (items: readonly string[]) => items.join(' or ');

/** A rule reads as its `lead` followed by its value. */
export const RULE_SENTENCES: {
  [Name in RuleName]: {
    lead: string;
    value?: (value: NonNullable<LocationRules[Name]>) => string;
  };
} = {
  autoApproveUnits: { lead: 'Approve a difference of up to', value: amount },
  gramLimit: {
    lead: 'For weighed products, approve up to',
    value: grams => formatQuantity(grams, 'gram'),
  },
  percentLimit: {
    lead: 'Hold when a package is off by more than',
    value: percent => `${percent}%`,
  },
  costLimit: { lead: 'Hold a difference worth more than', value: formatCost },
  heldReasons: { lead: 'Hold when the reason is', value: anyOf },
  heldCategories: { lead: 'Hold when the category is', value: anyOf },
  holdMissing: { lead: 'Hold a package marked missing' },
  packageTotalLimit: {
    lead: 'Hold once a package’s 30-day total passes',
    value: amount,
  },
  counterTotalLimit: {
    lead: 'Hold once a counter’s 30-day total passes',
    value: amount,
  },
  noSelfApproval: { lead: 'Nobody approves their own count' },
  secondApproverAbove: {
    lead: 'Two people approve a difference above',
    value: amount,
  },
  significantUnits: { lead: 'Alert on a loss of more than', value: amount },
  significantCost: {
    lead: 'Alert on a loss worth more than',
    value: formatCost,
  },
  noticeHours: {
    lead: 'After discovery, notice is due within',
    value: hours => countOf(hours, 'hour'),
  },
  pushRequired: { lead: 'Pushing to the regulator is required' },
};

export const isRuleOn = (value: LocationRules[RuleName]) =>
  Array.isArray(value) ? value.length > 0 : value !== null && value !== false;

export function describeRuleValue<Name extends RuleName>(
  name: Name,
  value: LocationRules[Name],
) {
  if (value === null || !isRuleOn(value)) return 'off';
  return RULE_SENTENCES[name].value?.(value) ?? 'on';
}

/** What differs between two sets of rules. A null location is the organization. */
export function describeRuleChanges(
  before: ApprovalRules,
  after: ApprovalRules,
) {
  const changed = (locationId: string | null, names: RuleName[]) =>
    names
      .map(name => ({
        locationId,
        lead: RULE_SENTENCES[name].lead,
        from: describeRuleValue(name, rulesAt(before, locationId)[name]),
        to: describeRuleValue(name, rulesAt(after, locationId)[name]),
      }))
      .filter(({ from, to }) => from !== to);

  const settings = ruleSettingsSchema.keyof().options;
  const locationIds = unique(
    [before, after].flatMap(rules => Object.keys(rules.overrides)),
  );
  return [
    ...changed(null, ['autoApproveUnits', 'pushRequired', ...settings]),
    ...locationIds.flatMap(id => {
      const overridden = { ...before.overrides[id], ...after.overrides[id] };
      return changed(
        id,
        settings.filter(name => name in overridden),
      );
    }),
  ];
}
