import fc from 'fast-check';

import { entryDrafts } from '@dispensary/domain';

import { storeDay } from './storeDay';

const SPECS = [
  { quantity: 12 },
  { quantity: 5 },
  { quantity: 0.3, unitOfMeasure: 'gram' },
  { quantity: 20 },
];

const event = (type, fields = {}) =>
  fc.record({
    type: fc.constant(type),
    index: fc.nat(SPECS.length - 1),
    steps: fc.integer({ min: 1, max: 6 }),
    ...fields,
  });

/** Things that happen in a store. Sales, returns and counts reach the server only on a later event. */
export const shelfEvents = {
  sale: event('sale'),
  return: event('return'),
  theft: event('theft'),
  move: event('move'),
  count: event('count', {
    by: fc.constantFrom('associate', 'manager'),
    scanUnits: fc.boolean(),
  }),
  reportMovements: event('reportMovements'),
  sendCounts: event('sendCounts'),
};

/** Keeps what is really on the shelf beside the system, in whole steps: a unit, or 0.01 g. */
export async function trueShelf(store) {
  const day = storeDay(store);
  const items = (await store.addPackages(SPECS)).map(pkg => {
    const stepsPerUnit = pkg.unitOfMeasure === 'gram' ? 100 : 1;
    return {
      pkg,
      room: store.vault,
      held: Math.round(pkg.quantity * stepsPerUnit),
      stolen: 0,
      stolenBeforeCount: undefined,
      toQuantity: steps => steps / stepsPerUnit,
    };
  });
  const unreported = [];
  const unsent = [];

  const happenings = {
    sale(item, { steps }) {
      const sold = Math.min(steps, item.held);
      item.held -= sold;
      if (sold > 0)
        unreported.push(day.movement('sale', item.pkg, item.toQuantity(sold)));
    },
    return(item, { steps }) {
      item.held += steps;
      unreported.push(day.movement('return', item.pkg, item.toQuantity(steps)));
    },
    theft(item, { steps }) {
      const taken = Math.min(steps, item.held);
      item.held -= taken;
      item.stolen += taken;
    },
    async move(item) {
      if ((await store.quantityOf(item.pkg)) === 0) return;
      const to = item.room === store.vault ? store.floor : store.vault;
      await day.move(item.pkg, item.room, to);
      item.room = to;
    },
    count(item, { by, scanUnits }, audit) {
      const { pkg, held, room } = item;
      const isScannable =
        pkg.unitOfMeasure === 'each' &&
        held > 0 &&
        item.stolenBeforeCount === undefined;
      const counts =
        scanUnits && isScannable
          ? Array.from({ length: held }, () =>
              day.entry({ code: pkg.sku, roomId: room.id }),
            )
          : [
              day.entry({
                code: pkg.tag,
                quantity: item.toQuantity(held),
                roomId: room.id,
              }),
            ];
      item.stolenBeforeCount = item.stolen;
      unsent.push(() => audit.send(counts, store[by]));
    },
    reportMovements: (_item, { steps }) =>
      day.report(unreported.splice(0, steps)),
    // Newest first and twice over, as after a bad connection.
    async sendCounts(_item, { steps }) {
      for (const send of unsent.splice(-steps).reverse())
        await Promise.all([send(), send()]);
    },
  };

  return {
    day,
    items,
    happen: (happening, audit) =>
      happenings[happening.type](items[happening.index], happening, audit),
    reportAllMovements: () =>
      happenings.reportMovements(null, { steps: Infinity }),
    sendAllCounts: () => happenings.sendCounts(null, { steps: Infinity }),
  };
}

/** Settles each conflict as a person who trusts the latest count would. */
export async function keepLatestCounts(audit) {
  const latest = parts =>
    parts.toSorted((a, b) => a.lastAt.localeCompare(b.lastAt)).at(-1);
  for (const { id } of (await audit.lines()).filter(
    ({ state }) => state === 'conflict',
  )) {
    await audit.decide(id, (line, tally) =>
      entryDrafts.keep(line, latest(line.parts), tally),
    );
  }
}
