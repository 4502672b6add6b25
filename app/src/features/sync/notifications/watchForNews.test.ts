import { applyChanges, commitTables, createTables } from '@/data/copy/tables';

import { watchForNews } from './watchForNews';

jest.useFakeTimers();

const approver = { id: 'approver', canApproveDiscrepancies: true };
const counter = { id: 'counter', canApproveDiscrepancies: false };
const pending = {
  id: 'd1',
  version: 1,
  productName: 'Mints',
  status: 'pending',
  countedBy: 'counter',
  countedByName: 'Associate',
};

/** What the user is shown as each of these changes arrives. */
function shownTo(user, ...arrivals) {
  const tables = createTables();
  const show = jest.fn();
  watchForNews({ tables, locationId: 'main' }, user, show);
  for (const changes of arrivals) {
    applyChanges(tables, changes);
    commitTables(tables);
    jest.runAllTimers();
  }
  return show.mock.calls;
}

test('approvers hear once of many discrepancies, and counters not at all', () => {
  const submitted = {
    discrepancies: ['d1', 'd2', 'd3'].map(id => ({ ...pending, id })),
  };
  const edited = { discrepancies: [{ ...pending, version: 2 }] };
  expect(shownTo(approver, submitted, edited)).toEqual([
    ['Approvals waiting', 'Mints, counted by Associate (and 2 more)'],
  ]);
  expect(shownTo(counter, submitted)).toEqual([]);
});

test('a counter hears that a person rejected their count, but not that a later count replaced it', () => {
  const rejected = rule => ({
    discrepancies: [
      { ...pending, status: 'rejected', rule, comment: 'Check the top shelf' },
    ],
  });
  expect(shownTo(counter, rejected('person'))).toEqual([
    ['Count rejected', 'Mints: Check the top shelf'],
  ]);
  expect(shownTo(counter, rejected('replaced'))).toEqual([]);
  expect(shownTo(approver, rejected('person'))).toEqual([]);
});

test.each([
  [
    'Push to the regulator failed',
    { pushStatus: 'failed', pushError: 'Metrc is down' },
  ],
  ['Notice to review', { notice: { cause: 'theft', outcome: null } }],
])('only approvers hear "%s"', (title, fields) => {
  const changes = {
    discrepancies: [{ ...pending, status: 'approved', ...fields }],
  };
  expect(shownTo(approver, changes)).toEqual([
    [title, expect.stringContaining('Mints')],
  ]);
  expect(shownTo(counter, changes)).toEqual([]);
});

test('a transfer is news only at its destination', () => {
  const sentTo = toLocationId => ({
    transfers: [
      {
        id: 't',
        status: 'inTransit',
        toLocationId,
        fromLocationName: 'North',
        lines: [{}, {}],
      },
    ],
  });
  expect(shownTo(counter, sentTo('main'))).toEqual([
    ['Transfer incoming', '2 packages from North'],
  ]);
  expect(shownTo(counter, sentTo('south'))).toEqual([]);
});
