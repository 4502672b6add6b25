import { eq, sql } from 'drizzle-orm';

import {
  countOf,
  type ImportConsent,
  type ImportPlan,
  type ImportPreview,
  subtractQuantity,
} from '@dispensary/domain';

import { postImported } from '../approvals/importedChanges';
import { createAudit } from '../audits/createAudit';
import { requireAccess } from '../auth/actor';
import { lockEveryLocation, resendPackagesOf } from '../catalog/products';
import { roomRecords } from '../catalog/rooms';
import { anyOf, insertMany, updateMany } from '../db/bulk';
import { imports, packages, products, rooms } from '../db/schema';
import { readKept, retryKept } from '../feeds/keptMovements';
import { conflict } from '../http/errors';
import { describePackages } from '../ledger/describePackages';
import { openPackages } from '../ledger/postEntries';
import type { Work } from '../work';
import { unpackDraft } from './drafts';
import { holdImport } from './importRecords';
import { planUpload } from './previewImport';
import { rememberMapping, requireProblemsAgreed } from './uploads';

async function saveProducts(
  work: Work,
  { newProducts, changedProducts }: ImportPlan,
) {
  await insertMany(work.tx, products, newProducts);
  if (changedProducts.length === 0) return;
  await lockEveryLocation(work);
  await updateMany(work.tx, products, changedProducts);
  await resendPackagesOf(
    work,
    changedProducts.map(({ id }) => id),
  );
}

async function saveRooms(
  work: Work,
  locationId: string,
  { newRooms, reopenedRoomIds }: ImportPlan,
) {
  const version = await work.lock(locationId);
  await insertMany(
    work.tx,
    rooms,
    newRooms.map(room => ({ ...room, locationId, version })),
  );
  await updateMany(
    work.tx,
    rooms,
    reopenedRoomIds.map(id => ({ id, active: true, version })),
  );
  work.publish(locationId, {
    rooms: await roomRecords.changedSince(work, locationId, version - 1),
  });
}

/** I2: each difference becomes a movement at the time of the export, or at the count that found it first. */
async function acceptDifferences(
  work: Work,
  { id: causeId, locationId, exportedAt, filename, moved }: ImportPreview,
  { differences, alsoCounted }: ImportPlan,
) {
  const movements = differences.flatMap(
    ({ tag, packageId, change, beforeCount }) => {
      const rest = subtractQuantity(change, beforeCount?.change ?? 0);
      return [
        ...(beforeCount ? [beforeCount] : []),
        ...(rest ? [{ change: rest, at: exportedAt }] : []),
      ].map(part => ({
        ...part,
        id: tag,
        packageId,
        kind: 'import' as const,
        causeId,
        note: filename,
      }));
    },
  );
  await postImported(work, locationId, movements);
  if (moved === 'unknown' && alsoCounted.length > 0)
    await createAudit(work, {
      locationId,
      packageIds: alsoCounted.map(({ packageId }) => packageId),
    });
}

async function carryOut(
  work: Work,
  preview: ImportPreview,
  plan: ImportPlan,
  accepted: boolean,
) {
  const { locationId, exportedAt: checkpointAt } = preview;
  await saveRooms(work, locationId, plan);
  await saveProducts(work, plan);
  await describePackages(work, locationId, plan.changedPackages);
  await openPackages(
    work,
    locationId,
    plan.newPackages.map(item => ({ ...item, checkpointAt })),
    { causeId: preview.id, note: preview.filename, occurredAt: checkpointAt },
  );
  if (accepted) await acceptDifferences(work, preview, plan);

  // A difference that was left aside gets no checkpoint: a late sale may yet explain it.
  const inStep = [...plan.matching, ...(accepted ? plan.differences : [])];
  await work.tx
    .update(packages)
    .set({ checkpointAt })
    .where(
      anyOf(
        packages.id,
        inStep.map(item => item.packageId),
      ),
    );

  const tags = new Set([...plan.newPackages, ...inStep].map(({ tag }) => tag));
  const kept = await readKept(work, locationId);
  await retryKept(
    work,
    locationId,
    kept.filter(({ tag }) => tags.has(tag)),
  );
}

/** Whether the book is to take the file's quantities, once every answer that is owed has been given. */
function checkConsent(
  { actor }: Work,
  { summary, sourceHas, moved }: ImportPreview,
  consent: ImportConsent,
) {
  requireProblemsAgreed(summary.problems, consent.leaveOutProblems);
  if (summary.differences.count === 0) return true;
  if (!(consent.acceptChanges ?? actor.canApproveDiscrepancies)) return false;
  requireAccess(actor, 'approver');
  if (summary.adjusted.count > 0 && !sourceHas) {
    throw conflict(
      'answer_needed',
      `Nothing was changed: adjustments were approved here for ${countOf(summary.adjusted.count, 'package')} in the file. Say whether its source has all of them, those that were pushed, or none.`,
    );
  }
  if (summary.alsoCounted.count > 0 && !moved) {
    throw conflict(
      'import_overlap',
      `Nothing was changed: for ${countOf(summary.alsoCounted.count, 'package')}, an approved count may have booked the file's change already. Say whether that stock moved before the count, after it, or that this is unknown.`,
    );
  }
  return true;
}

/** I1: all or nothing. Applying an import twice is harmless. */
export async function applyImport(
  work: Work,
  id: string,
  consent: ImportConsent,
) {
  const held = await holdImport(work, id);
  if (held.preview.status === 'applied') return held.preview;
  const draft = await unpackDraft(held.draft);

  // Two stores that import at once would each add the products that they share.
  await work.tx.execute(
    sql`select pg_advisory_xact_lock(hashtext(${`imports ${work.actor.orgId}`}))`,
  );
  if (held.preview.summary.changedProductCount > 0)
    await lockEveryLocation(work);
  await work.lock(held.preview.locationId);

  const { plan, preview } = await planUpload(work, held, draft, consent);
  const acceptedChanges = checkConsent(work, preview, consent);
  await carryOut(work, preview, plan, acceptedChanges);
  if (draft.signature)
    await rememberMapping(work, draft.signature, preview.columns.mapping);

  const applied: ImportPreview = {
    ...preview,
    status: 'applied',
    acceptedChanges,
    appliedAt: work.now,
  };
  await work.tx
    .update(imports)
    .set({ ...applied, appliedBy: work.actor.id, draft: null })
    .where(eq(imports.id, id));
  return applied;
}
