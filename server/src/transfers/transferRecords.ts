import { and, eq, gt, isNotNull, or, type SQL } from 'drizzle-orm';

import { type PageQuery, transferSchema } from '@dispensary/domain';

import { mayUseLocation } from '../auth/actor';
import { atLocation, recordsOf } from '../db/records';
import { transfers } from '../db/schema';
import type { Work } from '../work';

export const transferRecords = recordsOf(transfers, transferSchema, 'Transfer');

/** The destination sees a transfer only once it is sent. */
const atEitherEnd = (sender: SQL | undefined, receiver: SQL | undefined) =>
  or(sender, and(receiver, isNotNull(transfers.sentAt)));

export async function getTransfer(work: Work, id: string) {
  const transfer = await transferRecords.get(work, id);
  if (!transfer.sentAt || !mayUseLocation(work.actor, transfer.toLocationId)) {
    work.requireLocation(transfer.fromLocationId);
  }
  return transfer;
}

export const listTransfers = (
  work: Work,
  query: PageQuery & { locationId?: string },
) =>
  transferRecords.page(
    work,
    query,
    atEitherEnd(
      atLocation(work, transfers.fromLocationId, query.locationId),
      atLocation(work, transfers.toLocationId, query.locationId),
    ),
  );

export const transfersChangedSince = (
  work: Work,
  locationId: string,
  since: number,
) =>
  transferRecords.where(
    work,
    atEitherEnd(
      and(
        eq(transfers.fromLocationId, locationId),
        gt(transfers.fromVersion, since),
      ),
      and(
        eq(transfers.toLocationId, locationId),
        gt(transfers.toVersion, since),
      ),
    ),
  );
