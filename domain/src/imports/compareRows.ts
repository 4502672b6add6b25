import {
  formatQuantity,
  subtractQuantity,
  sumQuantities,
  upTo,
} from '../quantity';
import type { BookPackage, UsableRow } from './catalogPlan';
import {
  type BookSinceExport,
  compareWithBook,
  foundByCounts,
} from './checkpoint';
import type {
  ImportDifference,
  ImportLine,
  Moved,
  RowProblem,
  SourceHas,
} from './records';
import { problemWith } from './stockRows';

const NOTHING_SINCE: BookSinceExport = {
  later: 0,
  adjustments: [],
  counted: [],
};

/** Each is by package id. */
export interface BookHistory {
  /** With a pending discrepancy. */
  awaitingApproval: Set<string>;
  /** With a part that is in transit, or has no tag of its own. */
  partlySent: Set<string>;
  sinceExport: Map<string, BookSinceExport>;
}

export interface ImportAnswers {
  sourceHas: SourceHas | null;
  moved: Moved | null;
}

export const lineOfPackage = ({
  tag,
  productName,
  unitOfMeasure,
  quantity,
}: BookPackage): ImportLine => ({ tag, productName, unitOfMeasure, quantity });

/** I2, for every tag that the book already has. */
export function compareRows(
  matched: UsableRow[],
  book: BookHistory,
  { sourceHas, moved }: ImportAnswers,
) {
  const matching: { packageId: string; tag: string }[] = [];
  const differences: ImportDifference[] = [];
  const adjusted: ImportLine[] = [];
  const alsoCounted: (ImportLine & { packageId: string })[] = [];
  const problems: RowProblem[] = [];
  let outdatedCount = 0;

  for (const { row, unit, known, outdated } of matched) {
    if (!known) continue;
    if (outdated) {
      outdatedCount++;
      continue;
    }
    const since = book.sinceExport.get(known.id) ?? NOTHING_SINCE;
    if (since.adjustments.length > 0) {
      const quantity = sumQuantities(since.adjustments.map(a => a.change));
      adjusted.push({ ...lineOfPackage(known), quantity });
    }
    const compared = compareWithBook(
      row.quantity,
      known.quantity,
      since,
      sourceHas ?? 'none',
    );
    const { bookQuantity, change } = compared;
    const found = foundByCounts(change, since, known.checkpointAt);
    // No more can have left after a count than was counted.
    const movedBefore =
      moved === 'before'
        ? (found?.change ?? 0)
        : upTo(found?.change ?? 0, Math.min(compared.result, 0));
    const result = subtractQuantity(compared.result, movedBefore);
    if (result < 0) {
      problems.push(
        problemWith(
          row,
          `The file's ${formatQuantity(row.quantity, unit)} would be ${formatQuantity(result, unit)} after what has happened since. Check the time of the export`,
        ),
      );
    } else if (change === 0) {
      matching.push({ packageId: known.id, tag: known.tag });
    } else if (change > 0 && book.partlySent.has(known.id)) {
      problems.push(
        problemWith(
          row,
          'Part of this package was transferred, and the file may still count it here. Enter the split where the file came from',
        ),
      );
    } else {
      if (found)
        alsoCounted.push({
          ...lineOfPackage(known),
          packageId: known.id,
          quantity: found.change,
        });
      differences.push({
        ...lineOfPackage(known),
        packageId: known.id,
        bookQuantity,
        fileQuantity: row.quantity,
        change,
        result,
        beforeCount:
          found && movedBefore ? { ...found, change: movedBefore } : null,
        awaitsApproval: book.awaitingApproval.has(known.id),
      });
    }
  }
  return {
    matching,
    differences,
    adjusted,
    alsoCounted,
    problems,
    outdatedCount,
  };
}
