import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';
import { and, desc, eq, lt } from 'drizzle-orm';

import {
  type ImportChoices,
  type ImportPreview,
  isInFuture,
  planImport,
  type StockFileRows,
} from '@dispensary/domain';

import type { Actor } from '../auth/actor';
import { columnsOf } from '../db/bulk';
import { imports } from '../db/schema';
import { invalid } from '../http/errors';
import type { Services } from '../services';
import { transact, type Work } from '../work';
import { fingerprintOf, packDraft, unpackDraft } from './drafts';
import { holdImport } from './importRecords';
import { readBook } from './readBook';
import { readUpload, type UploadQuery } from './uploads';

const PREVIEW_KEPT_HOURS = 24;

interface Upload {
  preview: Omit<ImportPreview, 'summary'>;
  fingerprint: string;
  /** Nobody has seen or stated the export's time yet. */
  isGuess?: boolean;
}

async function settleChoices(
  work: Work,
  { preview, fingerprint, isGuess }: Upload,
  choices: ImportChoices,
) {
  const stated = choices.exportedAt ?? preview.exportedAt;
  if (isInFuture(stated, work.now))
    throw invalid('exportedAt', 'cannot be in the future');
  const applied = await work.tx
    .select(columnsOf(imports, 'exportedAt', 'sourceHas', 'fingerprint'))
    .from(imports)
    .where(
      and(
        eq(imports.locationId, preview.locationId),
        eq(imports.status, 'applied'),
      ),
    )
    .orderBy(desc(imports.appliedAt));
  const earlier = applied.find(item => item.fingerprint === fingerprint);
  const repeated = earlier !== undefined && earlier === applied[0];
  if (
    earlier &&
    choices.exportedAt &&
    isInFuture(earlier.exportedAt, choices.exportedAt)
  )
    throw invalid(
      'exportedAt',
      'cannot be moved back, as these rows were imported under a later time. Import a fresh export to bring the book up to date',
    );
  // I1: under a new time, a file imported before would undo the sales made since.
  // Only a person can say that the stock has come back to the figures of an older one.
  const exportedAt =
    earlier && (repeated || isGuess) ? earlier.exportedAt : stated;
  return {
    exportedAt: exportedAt < work.now ? exportedAt : work.now,
    sourceHas:
      choices.sourceHas ?? preview.sourceHas ?? earlier?.sourceHas ?? null,
    moved: choices.moved ?? preview.moved,
    repeated,
  };
}

/** Compares a file with the book as it is now. */
export async function planUpload(
  work: Work,
  upload: Upload,
  file: StockFileRows,
  choices: ImportChoices = {},
) {
  const settled = {
    ...upload.preview,
    ...(await settleChoices(work, upload, choices)),
  };
  const plan = planImport(
    file,
    await readBook(work, settled, file),
    settled,
    randomUUID,
  );
  return { plan, preview: { ...settled, summary: plan.summary } };
}

function licenceNotes(inFilename: string | undefined, own: string) {
  const bare = (licence: string) => licence.replace(/[\W_]/g, '').toUpperCase();
  return inFilename && own && bare(inFilename) !== bare(own)
    ? [
        `The file is named for licence ${inFilename}, but this location's is ${own}. Check that it is this store's export.`,
      ]
    : [];
}

export async function uploadImport(
  services: Services,
  actor: Actor,
  query: UploadQuery,
  bytes: Uint8Array,
) {
  const { file, location, receivedAt } = await readUpload(
    services,
    actor,
    'stock',
    query,
    bytes,
  );
  const { rows, problems } = file;
  const fingerprint = fingerprintOf(file);
  const draft = await packDraft({
    rows,
    problems,
    signature: query.mapping && file.signature,
  });
  const unplanned: Upload['preview'] = {
    id: randomUUID(),
    locationId: location.id,
    filename: query.filename,
    layout: file.layout,
    rowCount: file.rowCount,
    status: 'preview',
    exportedAt:
      query.savedAt && query.savedAt < receivedAt ? query.savedAt : receivedAt,
    sourceHas: null,
    moved: null,
    acceptedChanges: false,
    repeated: false,
    createdBy: actor.id,
    createdAt: receivedAt,
    appliedAt: null,
    columns: file.columns,
    notes: [
      ...licenceNotes(file.licenseNumber, location.licenseNumber),
      ...file.notes,
    ],
  };
  const { preview } = await transact(
    services,
    actor,
    work =>
      planUpload(
        work,
        { preview: unplanned, fingerprint, isGuess: true },
        file,
      ),
    { readOnly: true },
  );
  await transact(services, actor, async ({ tx, now }) => {
    const expired = dayjs(now)
      .subtract(PREVIEW_KEPT_HOURS, 'hour')
      .toISOString();
    await tx
      .delete(imports)
      .where(
        and(eq(imports.status, 'preview'), lt(imports.createdAt, expired)),
      );
    await tx.insert(imports).values({ ...preview, fingerprint, draft });
  });
  return preview;
}

export async function reviseImport(
  work: Work,
  id: string,
  choices: ImportChoices,
) {
  const held = await holdImport(work, id);
  if (held.preview.status === 'applied') return held.preview;
  const { preview } = await planUpload(
    work,
    held,
    await unpackDraft(held.draft),
    choices,
  );
  await work.tx.update(imports).set(preview).where(eq(imports.id, id));
  return preview;
}
