import pg from 'pg';

/** Without these listeners, a broken connection would end the process. */
export const surviveErrors = (
  pool: pg.Pool,
  onIdleError: (error: Error) => void,
) =>
  pool
    .on('error', onIdleError)
    // A connection in use reports the break through its query.
    .on('connect', client => client.on('error', () => {}));

export const postgresPool = (
  url: string,
  onIdleError: (error: Error) => void,
  max = 10,
) =>
  surviveErrors(
    new pg.Pool({
      connectionString: url,
      max,
      pipeline: true,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
      connectionTimeoutMillis: 30_000,
      idleTimeoutMillis: 600_000,
      // Compiling a query takes longer than any of ours takes to run.
      options: '-c jit=off -c timezone=UTC -c work_mem=32MB',
    }),
    onIdleError,
  );

/** A transaction for upkeep, which sees every organization. */
export async function inTransaction<Result>(
  pool: pg.Pool,
  run: (client: pg.PoolClient) => Promise<Result>,
) {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const result = await run(client);
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // Dropping the connection rolls back.
    client.release(true);
    throw error;
  }
}
