import type pg from 'pg';
import { z } from 'zod';

/*
 * A backup is gzipped lines of JSON: a header, then for each table its name
 * and an object a row, and last the number of rows. It holds no engine's own
 * files, so either database restores it. Rows pass through as text, which keeps
 * their numbers exact.
 */
export const headerSchema = z.object({
  format: z.literal('dispensary-inventory-backup/1'),
  schemaVersion: z.int().positive(),
  createdAt: z.iso.datetime(),
});

export const FORMAT = headerSchema.shape.format.value;

export async function tableNames(client: pg.PoolClient) {
  const { rows } = await client.query<{ tablename: string }>(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  return rows.map(row => row.tablename);
}
