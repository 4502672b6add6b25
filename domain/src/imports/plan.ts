import { indexBy } from '../collections';
import { quantityProblem, type UnitOfMeasure } from '../quantity';
import {
  type BookPackage,
  type ImportRoom,
  planCatalog,
  ROOM_FOR_UNPLACED,
  type UsableRow,
} from './catalogPlan';
import {
  type BookHistory,
  compareRows,
  type ImportAnswers,
  lineOfPackage,
} from './compareRows';
import { type ImportProduct, ProductMatcher } from './productMatcher';
import {
  type ImportLine,
  type ImportSummary,
  listed,
  type RowProblem,
} from './records';
import { inRowOrder, nameKey, problemWith, type StockRow } from './stockRows';
import { KEPT_BY, unitConflict } from './units';

const NEW_PACKAGES_SHOWN = 200;
const NEW_ROOMS_SHOWN = 30;

export interface ImportBook extends BookHistory {
  rooms: ImportRoom[];
  products: ImportProduct[];
  packages: BookPackage[];
  /** Tags of the file that another location holds. */
  tagsElsewhere: Set<string>;
}

export interface StockFileRows {
  rows: StockRow[];
  problems: RowProblem[];
}

const lineOfRow = ({ row, unit }: UsableRow): ImportLine => ({
  tag: row.tag,
  productName: row.productName,
  unitOfMeasure: unit,
  quantity: row.quantity,
});

/** For rows without a unit: that of the product's other rows, or else grams if any has a fraction. */
function unitGuesser(rows: StockRow[]) {
  const keyOf = (row: StockRow) => nameKey(row.sku ?? row.productName);
  const weighed = new Set(
    rows
      .filter(row => row.unit === 'gram' || !Number.isInteger(row.quantity))
      .map(keyOf),
  );
  const counted = new Set(rows.filter(row => row.unit === 'each').map(keyOf));
  return (row: StockRow): UnitOfMeasure =>
    weighed.has(keyOf(row)) && !counted.has(keyOf(row)) ? 'gram' : 'each';
}

/** Gives each row its unit and package, and sets aside those that contradict the book. */
function matchRows(
  rows: StockRow[],
  book: ImportBook,
  products: ProductMatcher,
  exportedAt: string,
) {
  const packages = indexBy(book.packages, known => known.tag);
  const guessUnit = unitGuesser(rows.some(row => !row.unit) ? rows : []);
  const skuUnits = new Map<string, UnitOfMeasure>();

  function contradiction({ row, unit, known }: UsableRow) {
    if (book.tagsElsewhere.has(row.tag))
      return 'The package is at another location. Transfer it here first';
    if (known?.roomId === null) return 'The package is in transit';
    const conflict = unitConflict(unit, known?.unitOfMeasure);
    if (conflict) return conflict;
    const skuUnit =
      products.withSku(row)?.unitOfMeasure ?? skuUnits.get(nameKey(row.sku));
    if (skuUnit && skuUnit !== unit)
      return `The row is ${KEPT_BY[unit]}, but SKU ${row.sku} is kept ${KEPT_BY[skuUnit]}`;
    const problem = quantityProblem(row.quantity, unit);
    return problem && `Quantity ${row.quantity} ${problem}`;
  }

  const matched: UsableRow[] = [];
  const assumed: UsableRow[] = [];
  const problems: RowProblem[] = [];
  for (const row of rows) {
    const known = packages.get(row.tag);
    const stated = row.unit ?? known?.unitOfMeasure ?? products.knownUnit(row);
    const outdated = (known?.checkpointAt ?? '') > exportedAt;
    const item = { row, known, outdated, unit: stated ?? guessUnit(row) };
    const message = contradiction(item);
    if (message) {
      problems.push(problemWith(row, message));
      continue;
    }
    matched.push(item);
    if (!stated) assumed.push(item);
    if (row.sku) skuUnits.set(nameKey(row.sku), item.unit);
  }
  return { matched, assumed, problems };
}

/** I1: everything that a file would change. The preview shows this plan, and applying carries it out. */
export function planImport(
  file: StockFileRows,
  book: ImportBook,
  choices: ImportAnswers & { exportedAt: string },
  newId: () => string,
) {
  const products = new ProductMatcher(book.products, newId);
  const { matched, assumed, problems } = matchRows(
    file.rows,
    book,
    products,
    choices.exportedAt,
  );
  const compared = compareRows(matched, book, choices);
  const overdrawn = new Set(compared.problems.map(problem => problem.tag));
  const usable = matched.filter(({ row }) => !overdrawn.has(row.tag));
  const { enrichedCount, ...catalog } = planCatalog(
    usable,
    products,
    book.rooms,
    newId,
  );

  const tagsInFile = new Set(
    [...file.rows, ...file.problems].map(row => row.tag),
  );
  const added = usable.filter(item => !item.known);
  const summary: ImportSummary = {
    newPackages: {
      count: added.length,
      items: added.slice(0, NEW_PACKAGES_SHOWN).map(item => ({
        ...lineOfRow(item),
        room: [
          item.row.room ?? ROOM_FOR_UNPLACED,
          ...(item.row.alsoInRooms ?? []),
        ].join(' and '),
      })),
    },
    newProductCount: catalog.newProducts.length,
    changedProductCount: catalog.changedProducts.length,
    newRooms: listed(
      catalog.newRooms.map(room => room.name),
      NEW_ROOMS_SHOWN,
    ),
    matchingCount: compared.matching.length,
    enrichedCount,
    outdatedCount: compared.outdatedCount,
    differences: listed(compared.differences),
    adjusted: listed(compared.adjusted),
    alsoCounted: listed(compared.alsoCounted),
    absent: listed(
      book.packages
        .filter(
          known =>
            known.roomId && known.quantity > 0 && !tagsInFile.has(known.tag),
        )
        .map(lineOfPackage),
    ),
    rounded: listed(
      usable.flatMap(item =>
        item.row.roundedFrom
          ? { ...lineOfRow(item), roundedFrom: item.row.roundedFrom }
          : [],
      ),
    ),
    assumedUnits: listed(assumed.map(lineOfRow)),
    problems: listed(
      inRowOrder([...file.problems, ...problems, ...compared.problems]),
    ),
  };
  const { matching, differences, alsoCounted } = compared;
  return { ...catalog, matching, differences, alsoCounted, summary };
}

export type ImportPlan = ReturnType<typeof planImport>;
