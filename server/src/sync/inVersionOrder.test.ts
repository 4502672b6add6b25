import { expect, test, vi } from 'vitest';

import { inVersionOrder } from './inVersionOrder';

vi.useFakeTimers();

function channel() {
  const told = [];
  const announce = inVersionOrder(({ advance, events }) =>
    told.push(`${advance.locationId}${advance.version}:${events.length}`),
  );
  const hear = (locationId, ...versions) => {
    for (const version of versions)
      announce({
        advance: { locationId, version, records: 1 },
        events: [['package.updated', {}]],
      });
  };
  return { told, hear };
}

test('a transaction waits for those before it, and holds up no other location', () => {
  const { told, hear } = channel();
  hear('A', 5, 8, 7);
  hear('B', 2);
  expect(told).toEqual(['A5:1', 'B2:1']);

  hear('A', 6);
  vi.runAllTimers();
  expect(told.slice(2)).toEqual(['A6:1', 'A7:1', 'A8:1']);
});

test('a gap is passed after a moment, and what fills it later brings no older records', () => {
  const { told, hear } = channel();
  hear('A', 1, 3, 4);
  vi.runAllTimers();
  hear('A', 2, 5);
  expect(told).toEqual(['A1:1', 'A3:1', 'A4:1', 'A2:0', 'A5:1']);
});
