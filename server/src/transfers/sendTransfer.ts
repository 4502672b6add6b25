import { randomUUID } from 'node:crypto';

import type { api, ParsedBodyOf, Transfer } from '@dispensary/domain';

import { locationRecords } from '../catalog/locations';
import { invalid } from '../http/errors';
import type { Work } from '../work';
import { checkLines, type RequestedLines } from './checkLines';
import { dispatch } from './dispatch';
import {
  lockBothEnds,
  lockTransfer,
  saveTransfer,
  wrongState,
} from './saveTransfer';
import { getTransfer, transferRecords } from './transferRecords';

type Draft = Omit<Transfer, 'lines' | 'fromLocationName' | 'toLocationName'> & {
  lines: RequestedLines;
};

async function nameOfEnd(
  work: Work,
  draft: Draft,
  end: 'fromLocationId' | 'toLocationId',
) {
  const location = await locationRecords.get(work, draft[end]);
  if (!location.active)
    throw invalid(end, `is ${location.name}, which is deactivated`);
  return location.name;
}

/** A draft holds no stock, so it is checked when saved and again when sent. */
async function saveDraft(
  work: Work,
  draft: Draft,
  { send }: { send: boolean },
) {
  if (draft.fromLocationId === draft.toLocationId)
    throw invalid('toLocationId', 'must differ from the sending location');
  const checked = await checkLines(work, draft.fromLocationId, draft.lines);
  const transfer = {
    ...draft,
    fromLocationName: await nameOfEnd(work, draft, 'fromLocationId'),
    toLocationName: await nameOfEnd(work, draft, 'toLocationId'),
    lines: checked.map(({ line }) => line),
  };
  return saveTransfer(
    work,
    send ? await dispatch(work, transfer, checked) : transfer,
  );
}

export async function createTransfer(
  work: Work,
  request: ParsedBodyOf<typeof api.createTransfer>,
) {
  const {
    id = randomUUID(),
    draft,
    note = '',
    manifestNumber = '',
    ...fields
  } = request;
  work.requireLocation(request.fromLocationId);
  await lockBothEnds(work, request);
  if (await transferRecords.find(work, id)) return getTransfer(work, id);

  return saveDraft(
    work,
    {
      ...fields,
      id,
      note,
      manifestNumber,
      status: 'draft',
      createdBy: work.actor.id,
      createdByName: work.actor.displayName,
      createdAt: work.now,
      sentAt: null,
      receivedAt: null,
      version: 0,
    },
    { send: !draft },
  );
}

export async function updateTransfer(
  work: Work,
  id: string,
  edit: ParsedBodyOf<typeof api.updateTransfer>,
) {
  const transfer = await lockTransfer(work, id, 'fromLocationId');
  const { lines, toLocationId, ...details } = edit;
  if (!lines && !toLocationId)
    return saveTransfer(work, { ...transfer, ...details });
  if (transfer.status !== 'draft') throw wrongState(transfer);

  const draft = { ...transfer, ...edit };
  await lockBothEnds(work, draft);
  return saveDraft(work, draft, { send: false });
}

export async function sendTransfer(work: Work, id: string) {
  const transfer = await lockTransfer(work, id, 'fromLocationId');
  if (transfer.status === 'cancelled') throw wrongState(transfer);
  return transfer.status === 'draft'
    ? saveDraft(work, transfer, { send: true })
    : transfer;
}
