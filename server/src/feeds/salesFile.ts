import {
  type api,
  indexById,
  inOrderOfTime,
  inRowOrder,
  listed,
  type ParsedQueryOf,
  problemWith,
  type SalesFile,
  unitConflict,
} from '@dispensary/domain';
import type { SalesFileContent } from '@dispensary/stock-files';

import type { Actor } from '../auth/actor';
import {
  readUpload,
  rememberMapping,
  requireProblemsAgreed,
} from '../imports/uploads';
import type { Services } from '../services';
import { transact, type Work } from '../work';
import { openBatch, recordBatch } from './reportMovements';
import { tallyMovements } from './settleMovements';

type Query = ParsedQueryOf<typeof api.uploadSalesFile>;

const FIELD_NAMES = { id: 'The line id', at: 'The time', quantity: 'Quantity' };

async function recordSales(
  work: Work,
  query: Query,
  file: SalesFileContent,
): Promise<SalesFile> {
  const { locationId } = query;
  const rows = inOrderOfTime(file.rows);
  const from = rows[0]?.at ?? work.now;
  const to = rows.at(-1)?.at ?? work.now;
  const { targets, faults, ...batch } = await openBatch(work, locationId, rows);

  const problems = [
    ...file.problems,
    ...faults.map(({ movement, field, message }) =>
      problemWith(movement, `${FIELD_NAMES[field]} ${message}`),
    ),
  ];
  const fresh = batch.fresh.filter(row => {
    const message = unitConflict(row.unit, targets.get(row.tag)?.unitOfMeasure);
    if (message) problems.push(problemWith(row, message));
    return !message;
  });
  const unusable = listed(inRowOrder(problems));
  if (query.apply) requireProblemsAgreed(unusable, query.leaveOutProblems);

  const settled = await recordBatch(
    work,
    locationId,
    { fresh, targets },
    'file',
  );
  if (query.mapping)
    await rememberMapping(work, file.signature, file.columns.mapping);

  const tally = tallyMovements(settled, batch.repeated);
  const rowsById = indexById(fresh);
  const kept = tally.needsAttention.map(({ id, tag, reason }) => ({
    row: rowsById.get(id)?.row ?? 0,
    tag,
    message: reason,
  }));
  return {
    ...tally,
    status: query.apply ? 'applied' : 'preview',
    rowCount: file.rowCount,
    from,
    to,
    needsAttention: listed(inRowOrder(kept)),
    problems: unusable,
    columns: file.columns,
    notes: file.notes,
  };
}

/** A preview is the same work, rolled back. */
export async function uploadSalesFile(
  services: Services,
  actor: Actor,
  query: Query,
  bytes: Uint8Array,
) {
  const { file } = await readUpload(services, actor, 'sales', query, bytes);
  return transact(services, actor, work => recordSales(work, query, file), {
    rehearse: !query.apply,
  });
}
