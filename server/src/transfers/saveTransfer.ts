import type { Transfer } from '@dispensary/domain';

import { systemActor } from '../auth/actor';
import { transfers } from '../db/schema';
import { conflict } from '../http/errors';
import type { Work } from '../work';
import { getTransfer } from './transferRecords';

type Ends = Pick<Transfer, 'fromLocationId' | 'toLocationId'>;

/** The actor needs access to one end only; callers check which. */
export async function lockBothEnds(
  work: Work,
  { fromLocationId, toLocationId }: Ends,
) {
  const anywhere: Work = { ...work, actor: systemActor(work.actor.orgId) };
  for (const id of [fromLocationId, toLocationId].sort())
    await anywhere.lock(id);
}

/** The transfer as it stands once nothing else can change it. */
export async function lockTransfer(work: Work, id: string, ownEnd: keyof Ends) {
  const transfer = await getTransfer(work, id);
  work.requireLocation(transfer[ownEnd]);
  await lockBothEnds(work, transfer);
  return getTransfer(work, id);
}

const STATES = {
  draft: 'has not been sent',
  inTransit: 'has already been sent',
  received: 'has already been received',
  cancelled: 'was cancelled',
};

export const wrongState = ({ status }: Transfer) =>
  conflict('transfer_state', `This transfer ${STATES[status]}`);

export async function saveTransfer(work: Work, changed: Transfer) {
  const transfer = { ...changed, version: changed.version + 1 };
  const { fromLocationId, toLocationId } = transfer;
  const row = {
    ...transfer,
    fromVersion: await work.lock(fromLocationId),
    toVersion: await work.lock(toLocationId),
  };
  await work.tx
    .insert(transfers)
    .values(row)
    .onConflictDoUpdate({ target: transfers.id, set: row });

  work.publish(fromLocationId, { transfers: [transfer] });
  if (transfer.sentAt) work.publish(toLocationId, { transfers: [transfer] });
  return transfer;
}
