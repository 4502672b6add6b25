import { eq } from 'drizzle-orm';

import { MetrcClient, MetrcError } from '@dispensary/metrc';

import { regulatorConnections, regulatorUserKeys } from '../db/schema';
import { ApiError, conflict } from '../http/errors';
import type { Work } from '../work';
import { resolveAddress } from './config';
import { unsealKey } from './sealedKeys';

export const selectConnection = ({ tx, actor }: Work) =>
  tx
    .select()
    .from(regulatorConnections)
    .where(eq(regulatorConnections.orgId, actor.orgId));

export const findConnection = async (work: Work) =>
  (await selectConnection(work))[0];

export const hasRegulator = async (work: Work) =>
  Boolean(await findConnection(work));

export async function getConnection(work: Work) {
  const connection = await findConnection(work);
  if (connection) return connection;
  throw conflict(
    'no_regulator',
    'No regulator is configured. An admin can connect one under Admin → Metrc.',
  );
}

export async function findOwnKey({ tx }: Work, userId: string) {
  const [own] = await tx
    .select()
    .from(regulatorUserKeys)
    .where(eq(regulatorUserKeys.userId, userId));
  return own;
}

interface ClientOptions {
  /** Whose own user key to use, if they have one. */
  userId?: string;
  signal?: AbortSignal;
}

/** Call the client only after the transaction: the embedded database has one connection. */
export async function openRegulator(
  work: Work,
  { userId, signal }: ClientOptions = {},
) {
  const { config } = work.services;
  const connection = await getConnection(work);
  const address = resolveAddress(config, connection.address);
  if (!address) {
    throw conflict(
      'regulator_not_allowed',
      `This server does not allow the address ${connection.address}.`,
    );
  }
  const own = userId ? await findOwnKey(work, userId) : undefined;
  return new MetrcClient({
    address,
    vendorKey: unsealKey(work, connection.address, connection.sealedVendorKey),
    userKey: unsealKey(
      work,
      connection.address,
      (own ?? connection).sealedUserKey,
    ),
    timeoutMs: config.regulator.timeoutMs,
    signal,
  });
}

/** Passes the regulator's failure on to the caller, as a failed dependency. */
export function refuseAsRegulator(error: unknown): never {
  throw error instanceof MetrcError
    ? new ApiError(424, { code: 'regulator_failed', message: error.message })
    : error;
}
