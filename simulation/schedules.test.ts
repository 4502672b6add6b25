import { expect } from 'vitest';

import { test } from '../server/test/apiTest';
import { runSchedule } from './support/runSchedule';

test.for([1, 2, 3])(
  'five devices on a bad network end equal to the server, with nothing lost or doubled (seed %i)',
  async (seed, { server }) => {
    const totals = await runSchedule(server, seed);
    expect(totals['operations confirmed']).toBeGreaterThan(20);
    expect(totals['replies dropped']).toBeGreaterThan(0);
  },
);

test('a seed plays the same schedule each time', async ({ server }) => {
  expect(await runSchedule(server, 4)).toEqual(await runSchedule(server, 4));
});
