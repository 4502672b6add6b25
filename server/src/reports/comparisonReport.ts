import { and, desc, eq, gt, inArray, not, sql } from 'drizzle-orm';

import {
  countOf,
  indexBy,
  MOVEMENT_KINDS,
  regulatorName,
  subtractQuantity,
  type UnitOfMeasure,
} from '@dispensary/domain';

import type { Actor } from '../auth/actor';
import { readMany } from '../db/rows';
import { ledgerEntries, packages, submittedCounts } from '../db/schema';
import { readPackages } from '../ledger/readPackages';
import { hasRegulator } from '../regulator/connection';
import { readRegulatorQuantities } from '../regulator/quantities';
import type { Services } from '../services';
import { transact, type Work } from '../work';
import { byProduct, packageColumns } from './columns';
import { readLetterhead } from './letterhead';
import { type Report, tableOf } from './render';

type RegulatorStock = Awaited<ReturnType<typeof readRegulatorQuantities>>;

interface Compared {
  tag: string;
  productName: string;
  unitOfMeasure: UnitOfMeasure | null;
  countedAt?: string;
  shelf?: number;
  book?: number;
  regulator?: number;
}

/** Each package's latest count that stands, carried forward by the movements since. */
async function readShelf({ tx }: Work, locationId: string) {
  const { packageId, rawQty, countedAt, outdated, rejected } = submittedCounts;
  const held = tx
    .select({ id: packages.id })
    .from(packages)
    .where(eq(packages.locationId, locationId));
  const latest = tx
    .selectDistinctOn([packageId], { packageId, rawQty, countedAt })
    .from(submittedCounts)
    .where(
      and(
        eq(submittedCounts.locationId, locationId),
        inArray(packageId, held),
        not(outdated),
        not(rejected),
      ),
    )
    .orderBy(packageId, desc(countedAt))
    .as('latest');
  const query = tx
    .select({
      packageId: latest.packageId,
      countedAt: latest.countedAt,
      shelf: sql<number>`${latest.rawQty} + coalesce(sum(${ledgerEntries.change}), 0)`,
    })
    .from(latest)
    .leftJoin(
      ledgerEntries,
      and(
        eq(ledgerEntries.packageId, latest.packageId),
        gt(ledgerEntries.occurredAt, latest.countedAt),
        inArray(ledgerEntries.kind, MOVEMENT_KINDS),
      ),
    )
    .groupBy(latest.packageId, latest.countedAt, latest.rawQty);
  return indexBy(await readMany(tx, query), row => row.packageId);
}

async function compare(
  work: Work,
  locationId: string,
  regulator?: RegulatorStock,
): Promise<Compared[]> {
  const stock = indexBy(
    await readPackages(work, eq(packages.locationId, locationId)),
    item => item.tag,
  );
  const shelf = await readShelf(work, locationId);
  const ours = [...stock.values()]
    .map(item => ({
      ...item,
      ...shelf.get(item.id),
      book: item.quantity,
      regulator: regulator?.byTag.get(item.tag)?.quantity,
    }))
    .filter(
      row =>
        row.status === 'active' ||
        row.regulator ||
        (row.status === 'depleted' && row.shelf),
    );
  const onlyTheirs = [...(regulator?.byTag.values() ?? [])]
    .filter(item => item.quantity !== 0 && !stock.has(item.tag))
    .map(item => ({ ...item, regulator: item.quantity }));
  return [...ours, ...onlyTheirs];
}

const lessBook = (quantity: number | undefined, book = 0) =>
  quantity === undefined ? undefined : subtractQuantity(quantity, book);

async function describeComparison(
  work: Work,
  locationId: string,
  regulator?: RegulatorStock,
): Promise<Report> {
  const head = await readLetterhead(work, locationId);
  function findingOf(row: Compared) {
    if (row.book === undefined) return 'Not in the book';
    if (regulator && row.regulator === undefined) return 'Not at the regulator';
    return lessBook(row.shelf, row.book) || lessBook(row.regulator, row.book)
      ? 'Differs'
      : '';
  }
  const rows = (await compare(work, locationId, regulator)).sort(byProduct);
  const differing = rows.filter(findingOf);
  const theirs = regulator?.standIn ? 'Stand-in' : 'Regulator';

  return {
    title: `Shelf, book and regulator: ${head.date(work.now)}`,
    filename: `Comparison ${head.location.name} ${head.date(work.now)}`,
    facts: [
      ...head.facts,
      [
        'Shelf',
        'The latest submitted count, carried forward by the movements since. Empty if never counted.',
      ],
      [
        'Regulator',
        regulator
          ? regulatorName(regulator.standIn)
          : 'None is connected, so its columns are empty.',
      ],
      ['Differing', `${countOf(differing.length, 'package')}, listed first`],
    ],
    tables: [
      tableOf(
        'Packages',
        [...differing, ...rows.filter(row => !findingOf(row))],
        [
          ...packageColumns,
          {
            header: 'Counted at',
            width: 19,
            cell: row => head.time(row.countedAt),
          },
          {
            header: 'Shelf',
            width: 10,
            kind: 'quantity',
            cell: row => row.shelf,
          },
          {
            header: 'Book',
            width: 10,
            kind: 'quantity',
            cell: row => row.book,
          },
          {
            header: theirs,
            width: 12,
            kind: 'quantity',
            cell: row => row.regulator,
          },
          {
            header: 'Shelf less book',
            width: 12,
            kind: 'change',
            cell: row => lessBook(row.shelf, row.book),
          },
          {
            header: `${theirs} less book`,
            width: 12,
            kind: 'change',
            cell: row => lessBook(row.regulator, row.book),
          },
          { header: 'Finding', width: 20, cell: findingOf },
        ],
      ),
    ],
  };
}

/** No transaction is open while the regulator is asked. */
export async function comparisonReport(
  services: Services,
  actor: Actor,
  locationId: string,
) {
  const read = <Result>(run: (work: Work) => Promise<Result>) =>
    transact(services, actor, run, { readOnly: true });
  const regulator = (await read(hasRegulator))
    ? await readRegulatorQuantities(services, actor, locationId)
    : undefined;
  return read(work => describeComparison(work, locationId, regulator));
}
