import { z } from 'zod';

import { batchOf, idSchema, nameSchema, timeSchema } from '../fields';
import { quantitySchema } from '../quantity';
import { reasonSchema } from './records';

const limitSchema = quantitySchema.nullable();
const switchSchema = z.boolean('must be true or false');

/** A4 and A6. A limit of null is off. */
export const ruleSettingsSchema = z.strictObject({
  /** Takes the place of the threshold for products sold by weight. */
  gramLimit: limitSchema,
  percentLimit: limitSchema,
  costLimit: limitSchema,
  heldReasons: batchOf(reasonSchema, 5),
  heldCategories: batchOf(nameSchema, 500),
  holdMissing: switchSchema,
  packageTotalLimit: limitSchema,
  counterTotalLimit: limitSchema,
  noSelfApproval: switchSchema,
  secondApproverAbove: limitSchema,
  significantUnits: limitSchema,
  significantCost: limitSchema,
  noticeHours: z
    .int('must be a whole number')
    .min(1, 'must be at least 1')
    .max(8760, 'cannot be more than a year'),
});
export type RuleSettings = z.infer<typeof ruleSettingsSchema>;

export const DEFAULT_RULE_SETTINGS: RuleSettings = {
  gramLimit: null,
  percentLimit: null,
  costLimit: null,
  heldReasons: [],
  heldCategories: [],
  holdMissing: false,
  packageTotalLimit: null,
  counterTotalLimit: null,
  noSelfApproval: false,
  secondApproverAbove: null,
  significantUnits: null,
  significantCost: null,
  noticeHours: 24,
};

export const approvalRulesSchema = z.object({
  autoApproveUnits: quantitySchema,
  pushRequired: switchSchema,
  settings: ruleSettingsSchema,
  /** By location id: only the settings in which it departs from the organization. */
  overrides: z.record(idSchema, ruleSettingsSchema.partial()),
});
export type ApprovalRules = z.infer<typeof approvalRulesSchema>;

/** Whatever is left out stays as it is. `overrides` is replaced whole. */
export const rulesEditSchema = approvalRulesSchema
  .extend({ settings: ruleSettingsSchema.partial() })
  .partial()
  .strict();
export type RulesEdit = z.infer<typeof rulesEditSchema>;

export const editRules = (
  rules: ApprovalRules,
  edit: RulesEdit,
): ApprovalRules => ({
  ...rules,
  ...edit,
  settings: { ...rules.settings, ...edit.settings },
});

export const locationRulesSchema = ruleSettingsSchema.extend(
  approvalRulesSchema.pick({ autoApproveUnits: true, pushRequired: true })
    .shape,
);
export type LocationRules = z.infer<typeof locationRulesSchema>;

/** The rules in force at one location; with none, the organization's own. */
export const rulesAt = (
  { settings, overrides, ...organization }: ApprovalRules,
  locationId: string | null,
): LocationRules => ({
  ...organization,
  ...settings,
  ...(locationId === null ? {} : overrides[locationId]),
});

/**
 * The edit after which `rulesAt` gives the wanted rules. A location overrides
 * only the settings in which it differs from the organization.
 */
export function editFor(
  rules: ApprovalRules,
  locationId: string | null,
  { autoApproveUnits, pushRequired, ...settings }: LocationRules,
): RulesEdit {
  if (locationId === null) return { autoApproveUnits, pushRequired, settings };
  const comparable = (value: unknown) => JSON.stringify([value].flat().sort());
  const own = ruleSettingsSchema
    .keyof()
    .options.filter(
      name => comparable(settings[name]) !== comparable(rules.settings[name]),
    )
    .map(name => [name, settings[name]]);
  const { [locationId]: _replaced, ...overrides } = rules.overrides;
  if (own.length > 0) overrides[locationId] = Object.fromEntries(own);
  return { overrides };
}

export const ruleChangeSchema = z.object({
  id: z.number(),
  at: timeSchema,
  by: z.string(),
  byName: z.string(),
  before: approvalRulesSchema,
  after: approvalRulesSchema,
});
export type RuleChange = z.infer<typeof ruleChangeSchema>;
