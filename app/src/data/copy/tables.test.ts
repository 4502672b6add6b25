import { applyChanges, createTables, dropOldStockChanges } from './tables';

const pkg = { id: 'p', roomId: 'vault', quantity: 10, version: 5 };

function tablesWith(changes) {
  const tables = createTables();
  applyChanges(tables, changes);
  tables.packages.commit();
  return tables;
}

test('an older record or departure never overwrites a newer record', () => {
  const tables = tablesWith({ packages: [pkg] });
  applyChanges(tables, {
    packages: [{ ...pkg, quantity: 12, version: 4 }],
    departures: [{ id: 'p', version: 3 }],
  });
  expect(tables.packages.all()).toEqual([pkg]);
  applyChanges(tables, { departures: [{ id: 'p', version: 6 }] });
  expect(tables.packages.all()).toEqual([]);
});

test('an unsent edit stays on top of changes from the server, until it is lifted', () => {
  const { packages } = tablesWith({ packages: [pkg] });
  const lift = packages.overlay('p', row => ({ ...row, roomId: 'floor' }));
  packages.put({ ...pkg, quantity: 7 });
  expect(packages.get('p')).toMatchObject({ roomId: 'floor', quantity: 7 });
  lift();
  expect(packages.get('p')).toMatchObject({ roomId: 'vault', quantity: 7 });
});

test('listeners hear once, of only what changed', () => {
  const { packages } = tablesWith({ packages: [pkg, { ...pkg, id: 'other' }] });
  const listener = jest.fn();
  packages.subscribe(listener);
  packages.put({ ...pkg, quantity: 9 });
  packages.put({ ...pkg, quantity: 8 });
  packages.commit();
  packages.commit();
  expect(listener.mock.calls).toEqual([
    [[{ id: 'p', before: pkg, after: { ...pkg, quantity: 8 } }]],
  ]);
});

test('counts are dropped when their audit closes', () => {
  const tables = tablesWith({
    audits: ['a', 'b'].map(id => ({ id, status: 'open', version: 1 })),
    counts: ['a', 'b'].map(auditId => ({
      id: `in ${auditId}`,
      auditId,
      version: 2,
    })),
  });
  applyChanges(tables, {
    audits: [{ id: 'a', status: 'submitted', version: 3 }],
  });
  expect(tables.counts.all()).toMatchObject([{ id: 'in b' }]);
});

test('stock changes are kept from the first count of an open audit, sent or not', () => {
  const tables = tablesWith({
    stockChanges: ['08', '09', '10'].map(id => ({
      id,
      occurredAt: id,
      version: 1,
    })),
  });
  tables.audits.overlay('a', () => ({
    id: 'a',
    status: 'open',
    startedAt: '10',
  }));
  tables.counts.overlay('c', () => ({
    id: 'c',
    auditId: 'a',
    countedAt: '09',
  }));
  dropOldStockChanges(tables);
  expect(tables.stockChanges.all()).toMatchObject([{ id: '09' }, { id: '10' }]);
});
