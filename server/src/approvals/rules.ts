import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { and, desc, eq, gt, inArray, isNull, lt, sql } from 'drizzle-orm';

import {
  type ApprovalRules,
  byCountTime,
  DEFAULT_RULE_SETTINGS,
  editRules,
  type PageQuery,
  replayRules,
  RollingTotals,
  rollingWindowStart,
  type RuleContext,
  rulesAt,
  type RulesEdit,
} from '@dispensary/domain';

import { mayUseLocation } from '../auth/actor';
import { prepared } from '../db/prepared';
import { badCursor, found, toPage } from '../db/records';
import { readMany } from '../db/rows';
import { discrepancies, organizations, ruleChanges } from '../db/schema';
import { invalid } from '../http/errors';
import type { Work } from '../work';
import { discrepancyRecords } from './discrepancyRecords';
import { signatureOf } from './signature';

const rulesOfOrganization = prepared(db => {
  const orgId = sql.placeholder('orgId');
  const newest = db
    .select({ rules: ruleChanges.after })
    .from(ruleChanges)
    .where(eq(ruleChanges.orgId, orgId))
    .orderBy(desc(ruleChanges.id))
    .limit(1);
  return db
    .select({
      autoApproveUnits: organizations.autoApproveUnits,
      saved: sql<ApprovalRules | null>`${newest}`,
    })
    .from(organizations)
    .where(eq(organizations.id, orgId))
    .prepare('rules_of_organization');
});

export async function readRules({ tx, actor }: Work): Promise<ApprovalRules> {
  const { autoApproveUnits, saved } = found(
    await rulesOfOrganization(tx).execute({ orgId: actor.orgId }),
    'Organization',
  );
  return {
    pushRequired: false,
    overrides: {},
    ...saved,
    autoApproveUnits,
    settings: { ...DEFAULT_RULE_SETTINGS, ...saved?.settings },
  };
}

export async function readRuleContext(
  work: Work,
  locationId: string,
): Promise<RuleContext> {
  const { tx, now } = work;
  const rules = rulesAt(await readRules(work), locationId);
  const { packageId, countedBy, delta } = discrepancies;
  const approvedByRule =
    (rules.packageTotalLimit ?? rules.counterTotalLimit) === null
      ? []
      : await readMany(
          tx,
          tx
            .select({ packageId, countedBy, delta })
            .from(discrepancies)
            .where(
              and(
                eq(discrepancies.locationId, locationId),
                inArray(discrepancies.rule, ['threshold', 'gramLimit']),
                gt(discrepancies.decidedAt, rollingWindowStart(now)),
              ),
            ),
        );
  return {
    rules,
    totals: new RollingTotals(approvedByRule),
    now,
    newId: randomUUID,
  };
}

export async function updateRules(work: Work, edit: RulesEdit) {
  const { tx, actor } = work;
  const stranger = Object.keys(edit.overrides ?? {}).find(
    id => !mayUseLocation(actor, id),
  );
  if (stranger)
    throw invalid(`overrides.${stranger}`, 'is not one of your locations');

  const own = eq(organizations.id, actor.orgId);
  await tx
    .select({ id: organizations.id })
    .from(organizations)
    .where(own)
    .for('no key update');
  const before = await readRules(work);
  const after = editRules(before, edit);
  if (isDeepStrictEqual(before, after)) return after;

  await tx
    .update(organizations)
    .set({ autoApproveUnits: after.autoApproveUnits })
    .where(own);
  await tx.insert(ruleChanges).values({ ...signatureOf(work), before, after });
  work.afterCommit(() => work.services.live.organizationChanged(actor.orgId));
  return after;
}

export async function previewRules(work: Work, edit: RulesEdit) {
  const rules = await readRules(work);
  const past = await discrepancyRecords.where(
    work,
    and(
      gt(discrepancies.createdAt, rollingWindowStart(work.now)),
      isNull(discrepancies.reversesId),
      isNull(discrepancies.replacedById),
    ),
  );
  past.sort(byCountTime);
  return {
    current: replayRules(past, rules),
    proposed: replayRules(past, editRules(rules, edit)),
  };
}

export async function listRuleChanges(
  { tx }: Work,
  { limit, cursor }: PageQuery,
) {
  if (cursor && !Number.isSafeInteger(Number(cursor))) throw badCursor();
  const { id, at, by, byName, before, after } = ruleChanges;
  const rows = await tx
    .select({ id, at, by, byName, before, after })
    .from(ruleChanges)
    .where(cursor ? lt(id, Number(cursor)) : undefined)
    .orderBy(desc(id))
    .limit(limit + 1);
  return toPage(rows, limit);
}
