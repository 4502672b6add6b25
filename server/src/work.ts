import { eq, sql } from 'drizzle-orm';
import pg from 'pg';

import type { Changes } from '@dispensary/domain';

import { type Actor, requireLocation } from './auth/actor';
import { columnsOf } from './db/bulk';
import { type Db, drizzleOn } from './db/connect';
import { prepared } from './db/prepared';
import { found } from './db/records';
import { locations } from './db/schema';
import { together } from './db/together';
import { conflict } from './http/errors';
import type { Services } from './services';

/** One transaction by one actor, confined to their organization. */
export interface Work {
  services: Services;
  tx: Db;
  actor: Actor;
  now: string;
  requireLocation(locationId: string): void;
  /**
   * Call before reading what a write depends on. It checks access, makes the
   * location's other writers wait, and gives the version for changed records.
   * So a location's versions commit in order, and catching up misses nothing.
   * Lock several locations in the order of their ids.
   */
  lock(locationId: string): Promise<number>;
  /** Sends changed records to the locked location's devices after commit. */
  publish(locationId: string, changes: Partial<Changes>): void;
  afterCommit(action: () => void): void;
}

interface WorkOptions {
  /** Reads from one snapshot. */
  readOnly?: boolean;
  /** Rolls the work back and tells no device, to show what it would do. */
  rehearse?: boolean;
  /** Dates the work, in place of the clock. */
  now?: string;
}

const connections = new WeakMap<pg.PoolClient, Db>();

const raiseVersion = prepared(db =>
  db
    .update(locations)
    .set({ version: sql`${locations.version} + 1` })
    .where(eq(locations.id, sql.placeholder('locationId')))
    .returning(columnsOf(locations, 'version', 'name', 'active'))
    .prepare('raise_version'),
);

function beginStatement(
  { database }: Services,
  actor: Actor,
  readOnly = false,
) {
  return [
    readOnly ? 'begin isolation level repeatable read read only' : 'begin',
    ...(database.requestRole ? [`set local role ${database.requestRole}`] : []),
    `set local app.org_id = ${pg.escapeLiteral(actor.orgId)}`,
    `set local app.actor_id = ${pg.escapeLiteral(actor.id)}`,
  ].join(';');
}

function createWork(
  services: Services,
  tx: Db,
  actor: Actor,
  now: string | undefined,
) {
  const locked = new Map<
    string,
    { version: number; changes: Partial<Changes>[] }
  >();
  const afterCommit: (() => void)[] = [];
  const clock = () => now ?? new Date().toISOString();

  const work: Work = {
    services,
    tx,
    actor,
    now: clock(),
    requireLocation: locationId => requireLocation(actor, locationId),
    async lock(locationId) {
      const held = locked.get(locationId);
      if (held) return held.version;
      requireLocation(this.actor, locationId);
      const { version, name, active } = found(
        await raiseVersion(tx).execute({ locationId }),
        'Location',
      );
      if (!active && this.actor.kind !== 'system')
        throw conflict('location_inactive', `${name} is deactivated`);
      // Time spent waiting must not date this work before the one it waited for.
      if (locked.size === 0) work.now = clock();
      const changes: Partial<Changes>[] = [];
      locked.set(locationId, { version, changes });
      // The caller gets its answer first.
      afterCommit.push(() =>
        setImmediate(services.live.announce, locationId, version, changes),
      );
      return version;
    },
    publish(locationId, changes) {
      const held = locked.get(locationId);
      if (!held) throw new Error('Lock a location before publishing to it');
      held.changes.push(changes);
    },
    afterCommit: action => afterCommit.push(action),
  };
  return { work, afterCommit };
}

export async function transact<Result>(
  services: Services,
  actor: Actor,
  run: (work: Work) => Promise<Result>,
  { readOnly, rehearse, now }: WorkOptions = {},
) {
  const client = await services.database.pool.connect();
  const tx = connections.get(client) ?? drizzleOn(client);
  connections.set(client, tx);
  const { work, afterCommit } = createWork(services, tx, actor, now);

  let result: Result;
  try {
    const [, answer] = await together(
      client.query(beginStatement(services, actor, readOnly)),
      Promise.resolve(work).then(run),
    );
    result = answer;
    const { command } = await client.query(rehearse ? 'rollback' : 'commit');
    // PostgreSQL answers a commit after a swallowed error with a silent rollback.
    if (!rehearse && command !== 'COMMIT')
      throw new Error('The transaction was rolled back');
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
  client.release();
  if (!rehearse) for (const action of afterCommit) action();
  return result;
}
