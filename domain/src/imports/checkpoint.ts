import {
  addQuantity,
  subtractQuantity,
  sumQuantities,
  upTo,
} from '../quantity';
import type { SourceHas } from './records';

/** What the book has heard of that a file may not have. */
export interface BookSinceExport {
  /** The sum of the movements and adjustments after the export's time. */
  later: number;
  /** Earlier adjustments that the file's source has not been said to have. */
  adjustments: { change: number; pushed: boolean }[];
  /** Adjustments from counts made before the export, whenever they were approved. */
  counted: { change: number; countedAt: string }[];
}

/** I2: a file is compared with the book as the file's source would have seen it. */
export function compareWithBook(
  fileQuantity: number,
  quantityNow: number,
  { later, adjustments }: BookSinceExport,
  sourceHas: SourceHas,
) {
  const lacking = adjustments
    .filter(
      ({ pushed }) =>
        sourceHas === 'none' || (sourceHas === 'pushed' && !pushed),
    )
    .map(({ change }) => change);
  const unseen = addQuantity(later, sumQuantities(lacking));
  const bookQuantity = subtractQuantity(quantityNow, unseen);
  return {
    bookQuantity,
    change: subtractQuantity(fileQuantity, bookQuantity),
    result: addQuantity(fileQuantity, unseen),
  };
}

/** I2: a sale that nobody reported shows in the next count, and again in the next export. */
export function foundByCounts(
  change: number,
  { counted }: BookSinceExport,
  checkpointAt: string | null,
) {
  const recent = counted.filter(
    ({ countedAt }) => !isInCheckpoint(countedAt, checkpointAt),
  );
  const found = upTo(change, sumQuantities(recent.map(count => count.change)));
  const [at] = recent
    .filter(count => count.change * found > 0)
    .map(({ countedAt }) => countedAt)
    .sort();
  return at ? { change: found, at } : null;
}

/** I2: a movement dated up to a package's checkpoint is already in the imported quantity. */
export const isInCheckpoint = (at: string, checkpointAt: string | null) =>
  checkpointAt !== null && at <= checkpointAt;
