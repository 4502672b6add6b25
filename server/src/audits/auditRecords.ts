import { eq, sql } from 'drizzle-orm';

import { type Audit, auditSchema, countEntrySchema } from '@dispensary/domain';

import { prepared } from '../db/prepared';
import { found, locationRecordsOf, recordsOf } from '../db/records';
import { audits, countEntries, locations } from '../db/schema';
import type { Work } from '../work';
import { readStockChanges } from './stockChanges';

export const auditRecords = locationRecordsOf(audits, auditSchema, 'Audit');
export const countRecords = recordsOf(countEntries, countEntrySchema, 'Count');

export const readEntries = (work: Work, auditId: string) =>
  countRecords.where(work, eq(countEntries.auditId, auditId));

const auditById = prepared(db =>
  db
    .select({ audit: auditRecords.columns, asOfVersion: locations.version })
    .from(audits)
    .innerJoin(locations, eq(locations.id, audits.locationId))
    .where(eq(audits.id, sql.placeholder('id')))
    .prepare('audit_by_id'),
);

/** Of an audit that is read without the lock, only the location and scope are sure to hold. */
export const peekAudit = async (work: Work, id: string) =>
  found(await auditById(work.tx).execute({ id }), 'Audit');

/** Locks the audit's location, and answers with the audit as it is under that lock. */
export async function lockAudit(
  work: Work,
  { audit, asOfVersion }: { audit: Audit; asOfVersion: number },
) {
  const nobodyWroteSince =
    (await work.lock(audit.locationId)) === asOfVersion + 1;
  return nobodyWroteSince ? audit : (await peekAudit(work, audit.id)).audit;
}

export async function insertAudit(work: Work, fields: Audit) {
  const audit = { ...fields, version: await work.lock(fields.locationId) };
  await work.tx.insert(audits).values(audit);
  work.publish(audit.locationId, {
    audits: [audit],
    // It may have begun offline, before sales that are booked already.
    stockChanges: await readStockChanges(work, audit),
  });
  return audit;
}

export async function updateAudit(
  work: Work,
  audit: Audit,
  changes: Partial<Audit>,
) {
  const version = await work.lock(audit.locationId);
  await work.tx
    .update(audits)
    .set({ ...changes, version })
    .where(eq(audits.id, audit.id));
  const changed = { ...audit, ...changes, version };
  work.publish(audit.locationId, { audits: [changed] });
  return changed;
}

export const closeAudit = (work: Work, audit: Audit, outcome: Partial<Audit>) =>
  updateAudit(work, audit, {
    ...outcome,
    finishedAt: work.now,
    finishedBy: work.actor.id,
    finishedByName: work.actor.displayName,
  });
