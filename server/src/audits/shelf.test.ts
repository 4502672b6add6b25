import fc from 'fast-check';
import { expect } from 'vitest';

import { test } from '../../test/apiTest';
import { propertyRuns } from '../../test/propertyRuns';
import { createTestStore } from '../../test/testStore';
import { keepLatestCounts, shelfEvents, trueShelf } from '../../test/trueShelf';

const events = fc.array(
  fc.oneof(...Object.values(shelfEvents), shelfEvents.count),
  { minLength: 8, maxLength: 40, size: 'max' },
);

test(
  'each delta is what was stolen before its count, and nothing else makes a discrepancy',
  { timeout: propertyRuns.numRuns * 30_000 },
  async ({ server }) => {
    const property = fc.asyncProperty(
      events,
      fc.boolean(),
      async (happenings, wholeLocation) => {
        const shelf = await trueShelf(await createTestStore(server));
        const audit = await shelf.day.startAudit(
          wholeLocation ? { roomId: null } : {},
        );
        for (const happening of happenings)
          await shelf.happen(happening, audit);
        await shelf.sendAllCounts();
        await shelf.reportAllMovements();
        await keepLatestCounts(audit);
        const onDevice = (await audit.tally()).lines.filter(line => line.delta);
        await audit.submitExplained({ uncounted: 'skip' });

        const thefts = Object.fromEntries(
          shelf.items
            .filter(item => item.stolenBeforeCount)
            .map(item => [
              item.pkg.id,
              -item.toQuantity(item.stolenBeforeCount),
            ]),
        );
        expect(await audit.deltas()).toEqual(thefts);
        expect(
          Object.fromEntries(onDevice.map(line => [line.id, line.delta])),
        ).toEqual(thefts);
      },
    );
    await fc.assert(property, propertyRuns);
  },
);
