import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { formatRetailId, StockIndex } from '../codes';
import { entryDrafts, planScan, startedAudit, Tally, toCountEntry } from '.';
import { aPackage } from './testing';

function vaultAudit(packages, blind = false) {
  const audit = startedAudit(
    { id: 'audit', locationId: 'main', roomId: 'vault', startedAt: '', blind },
    { id: 'a', name: 'A' },
  );
  const counting = {
    tally: new Tally({
      audit,
      stock: new StockIndex(packages),
      entries: [],
      changes: [],
    }),
    record(draft, countedBy = 'a') {
      const { tally } = counting;
      const position = tally.entries.length;
      const entry = toCountEntry(
        {
          ...draft,
          id: `entry-${position}`,
          countedAt: draft.countedAt ?? '2027-01-02T09:00:00.000Z',
        },
        {
          auditId: audit.id,
          countedBy,
          countedByName: countedBy,
          version: 1,
          position,
        },
      );
      counting.tally = new Tally(
        { ...tally, entries: [...tally.entries, entry] },
        tally,
      );
      return entry;
    },
    scan(code, chosen?) {
      const plan = planScan(code, counting.tally, chosen);
      if (plan.draft) counting.record(plan.draft);
      return plan.outcome;
    },
  };
  return counting;
}

describe('what a scan does', () => {
  test('a tag asks for a quantity, and a second scan records nothing', () => {
    const pkg = aPackage();
    const audit = vaultAudit([pkg]);
    expect([audit.scan(pkg.tag), audit.scan(pkg.tag)]).toEqual([
      'enterQuantity',
      'enterQuantity',
    ]);
    expect(audit.tally.entries).toHaveLength(1);
  });

  test('C4: a SKU asks once before adding to a typed total', () => {
    const pkg = aPackage();
    const audit = vaultAudit([pkg]);
    audit.record(entryDrafts.total(pkg, 8));
    expect([audit.scan(pkg.sku), audit.scan(pkg.sku)]).toEqual([
      'askToAdd',
      'addUnit',
    ]);
    expect(audit.tally.line(pkg.id)).toMatchObject({
      countedQty: 10,
      state: 'matches',
    });
  });

  test("C4: a gram product's SKU opens weight entry, after asking which jar", () => {
    const jar = aPackage({ unitOfMeasure: 'gram' });
    const audit = vaultAudit([
      jar,
      aPackage({
        unitOfMeasure: 'gram',
        productId: jar.productId,
        sku: jar.sku,
      }),
    ]);
    expect([audit.scan(jar.sku), audit.scan(jar.sku, jar)]).toEqual([
      'choose',
      'enterQuantity',
    ]);
  });

  test('a barcode that two products share asks which', () => {
    const barcodes = ['042100005264'];
    expect(
      vaultAudit([aPackage({ barcodes }), aPackage({ barcodes })]).scan(
        barcodes[0],
      ),
    ).toBe('choose');
  });

  test('C5: a unit is asked about once, and counts again only after a recount', () => {
    const { tag } = aPackage();
    const [first, second] = [
      aPackage({ sourceTags: [tag] }),
      aPackage({ sourceTags: [tag] }),
    ];
    const audit = vaultAudit([first, second]);
    const code = formatRetailId({ tag, index: 3 });
    expect([
      audit.scan(code),
      audit.scan(code, first),
      audit.scan(code),
    ]).toEqual(['choose', 'addUnit', 'repeat']);
    audit.record(entryDrafts.recount(audit.tally.line(first.id), audit.tally));
    expect(audit.scan(code, second)).toBe('addUnit');
    expect(audit.tally.lines.map(line => line.countedQty)).toEqual([null, 1]);
  });

  test('C8: once linked, a code scans as its package', () => {
    const pkg = aPackage();
    const audit = vaultAudit([pkg]);
    expect(audit.scan('label-9')).toBe('unknown');
    audit.record(entryDrafts.link(audit.tally.lines.at(-1), pkg));
    expect(audit.scan('label-9')).toBe('addUnit');
    expect(audit.tally.lines).toMatchObject([{ countedQty: 2 }]);
  });
});

test('undoing a total brings back the one before', () => {
  const pkg = aPackage();
  const audit = vaultAudit([pkg]);
  audit.record(entryDrafts.total(pkg, 8));
  audit.record(entryDrafts.undo(audit.record(entryDrafts.total(pkg, 80))));
  expect(audit.tally.line(pkg.id).countedQty).toBe(8);
});

test('one new entry derives one line again', () => {
  const packages = Array.from({ length: 200 }, () => aPackage());
  const audit = vaultAudit(packages);
  packages.slice(100).forEach(pkg => audit.record(entryDrafts.total(pkg, 10)));
  const before = new Set(audit.tally.lines);
  audit.scan(packages[7].sku);
  expect(audit.tally.lines.filter(line => !before.has(line))).toMatchObject([
    { id: packages[7].id },
  ]);
  expect(audit.tally.progress).toEqual({ counted: 101, total: 200 });
});

test('C1: lines depend neither on the order that entries arrive in, nor on the previous tally', () => {
  const [single, twin] = [aPackage({ quantity: 2 }), aPackage({ quantity: 1 })];
  const packages = [
    single,
    twin,
    aPackage({ productId: twin.productId, sku: twin.sku, quantity: 1 }),
    aPackage({ roomId: 'floor' }),
  ];
  const codes = [
    'unknown',
    ...packages.flatMap(({ tag, sku }) => [
      tag,
      sku,
      formatRetailId({ tag, index: 1 }),
    ]),
  ];
  const pick = (items, n) => items[n % items.length];
  const actions = [
    (audit, n) => audit.scan(pick(codes, n)),
    (audit, n) =>
      audit.record(
        entryDrafts.total(pick(packages, n), n % 3),
        pick(['a', 'b'], n >> 2),
      ),
    (audit, n) => audit.record(entryDrafts.undo(pick(audit.tally.entries, n))),
    (audit, n) =>
      audit.record({
        kind: 'link',
        code: 'unknown',
        packageId: pick(packages, n).id,
      }),
    // A sale reaches a device as a change and as its package, in either order.
    (audit, n) => {
      const { tally } = audit;
      const sale = {
        id: n,
        packageId: pick(packages, n).id,
        kind: 'sale',
        change: -1,
        occurredAt: '2027-01-02T10:00:00.000Z',
      };
      audit.tally = new Tally(
        { ...tally, changes: [...tally.changes, sale] },
        tally,
      );
    },
    (audit, n) => {
      const { tally } = audit;
      const changed = tally.stock.packages.map(pkg =>
        pkg.id === pick(packages, n).id
          ? { ...pkg, quantity: 1 + (n % 3) }
          : pkg,
      );
      audit.tally = new Tally(
        { ...tally, stock: new StockIndex(changed, tally.stock) },
        tally,
      );
    },
    // An undo can arrive before its entry, and any entry can arrive late.
    audit =>
      audit.record({
        kind: 'undo',
        code: '',
        targetIds: [`entry-${audit.tally.entries.length + 1}`],
      }),
    (audit, n) =>
      audit.record(
        {
          ...pick([entryDrafts.finish(), entryDrafts.total(single, 1)], n),
          countedAt: '2027-01-02T08:00:00.000Z',
        },
        pick(['a', 'b'], n >> 2),
      ),
    ...['recount', 'skip', 'missing', 'add'].map(
      name => (audit, n) =>
        audit.record(entryDrafts[name](audit.tally.lines[n % 3], audit.tally)),
    ),
  ];
  const byId = ({ lines }) =>
    Object.fromEntries(lines.map(line => [line.id, line]));
  const property = fc.property(
    fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 30, size: 'max' }),
    fc.boolean(),
    (steps, blind) => {
      const audit = vaultAudit(packages, blind);
      audit.scan(twin.sku);
      for (const [action, n] of steps) {
        pick(actions, action)(audit, n);
        const afresh = new Tally({
          ...audit.tally,
          entries: audit.tally.entries.toReversed(),
        });
        expect(byId(audit.tally)).toEqual(byId(afresh));
        expect(audit.tally.progress).toEqual(afresh.progress);
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
