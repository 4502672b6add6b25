import { eq } from 'drizzle-orm';

import type {
  RegulatorConnectionInput,
  RegulatorSettings,
} from '@dispensary/domain';

import {
  pushAttempts,
  regulatorConnections,
  regulatorUserKeys,
} from '../db/schema';
import { conflict, invalid } from '../http/errors';
import type { Work } from '../work';
import { DEMO_ADDRESS, resolveAddress } from './config';
import {
  findConnection,
  findOwnKey,
  getConnection,
  selectConnection,
} from './connection';
import { sealKey } from './sealedKeys';

export async function readSettings(work: Work): Promise<RegulatorSettings> {
  const { regulator } = work.services.config;
  const connection = await findConnection(work);
  return {
    address: connection?.address ?? null,
    standIn: connection?.standIn ?? false,
    updatedAt: connection?.updatedAt ?? null,
    updatedByName: connection?.updatedByName ?? null,
    hasOwnKey: Boolean(await findOwnKey(work, work.actor.id)),
    settleSeconds: regulator.settleMs / 1000,
    demo: Boolean(regulator.standInAddress),
  };
}

export async function disconnectRegulator({ tx, actor }: Work) {
  // Deleting first waits for any worker that is recording a send.
  await tx
    .delete(regulatorConnections)
    .where(eq(regulatorConnections.orgId, actor.orgId));
  await tx
    .delete(regulatorUserKeys)
    .where(eq(regulatorUserKeys.orgId, actor.orgId));
  // P3: only the address that was sent to can say what became of a send.
  if (await tx.$count(pushAttempts, eq(pushAttempts.state, 'sent'))) {
    throw conflict(
      'push_in_flight',
      'A push is waiting for Metrc’s confirmation. Try again once it has settled.',
    );
  }
}

export async function connectRegulator(
  work: Work,
  input: RegulatorConnectionInput,
) {
  const { config } = work.services;
  const { address } = input;
  if (!resolveAddress(config, address)) {
    throw invalid(
      'address',
      config.demo
        ? 'cannot be used: the demo talks only to its stand-in'
        : 'must be one of Metrc’s own, or be listed in the server’s METRC_ADDRESSES',
    );
  }
  const [current] = await selectConnection(work).for('update');
  const kept = current?.address === address ? current : undefined;
  const seal = (field: 'vendorKey' | 'userKey', stored?: string) => {
    const sealed = input[field] ? sealKey(work, address, input[field]) : stored;
    if (!sealed) throw invalid(field, 'is required for a new address');
    return sealed;
  };
  const connection = {
    address,
    sealedVendorKey: seal('vendorKey', kept?.sealedVendorKey),
    sealedUserKey: seal('userKey', kept?.sealedUserKey),
    standIn: kept?.standIn ?? address === DEMO_ADDRESS,
    updatedAt: work.now,
    updatedByName: work.actor.displayName,
  };
  if (!kept) await disconnectRegulator(work);
  await work.tx
    .insert(regulatorConnections)
    .values(connection)
    .onConflictDoUpdate({
      target: regulatorConnections.orgId,
      set: connection,
    });
}

export async function setOwnKey(work: Work, userKey: string) {
  const sealedUserKey = sealKey(
    work,
    (await getConnection(work)).address,
    userKey,
  );
  await work.tx
    .insert(regulatorUserKeys)
    .values({ userId: work.actor.id, sealedUserKey })
    .onConflictDoUpdate({
      target: regulatorUserKeys.userId,
      set: { sealedUserKey },
    });
}

export async function removeOwnKey({ tx, actor }: Work) {
  await tx
    .delete(regulatorUserKeys)
    .where(eq(regulatorUserKeys.userId, actor.id));
}
