/**
 * Runs steps of one transaction side by side. Their statements share the wire,
 * so the database works on one while the next is being made. Unlike
 * Promise.all it waits for every step, or one could outlive the rollback.
 */
export async function together<Steps extends Promise<unknown>[]>(
  ...steps: Steps
): Promise<{ [Index in keyof Steps]: Awaited<Steps[Index]> }> {
  // A Drizzle query would run again each time that it is awaited.
  const started = steps.map(step => Promise.resolve(step)) as Steps;
  const all = Promise.all(started);
  await Promise.allSettled([all, ...started]);
  return all;
}
