import type { Package } from '../catalog/records';
import { matchCode } from '../codes/match';
import type { StockIndex } from '../codes/stockIndex';
import { quantityProblem } from '../quantity';
import { isAttendance, isCount } from './entries';
import type { EntryKind } from './records';
import type { NewCount } from './requests';
import { draftOfScan } from './scans';

export type ResolvedCount = NewCount & { kind: EntryKind };

/** A scan or total that names no line: the sender left it to us, or its stock was stale. */
export const needsMatching = ({
  kind = 'seen',
  packageId,
  productId,
}: NewCount) =>
  !packageId && !productId && (kind === 'seen' || isCount({ kind }));

/** Gives a count the kind and line that its code and quantity imply. */
export function resolveCount(
  count: NewCount,
  stock: StockIndex,
  covers: (pkg: Package) => boolean,
): ResolvedCount {
  const kind = count.kind ?? (count.quantity == null ? 'seen' : 'total');
  // Assigning is several times faster than spreading, and batches are large.
  const resolved = Object.assign({}, count, { kind });
  if (!needsMatching(count)) return resolved;
  const scan = draftOfScan(matchCode(count.code, stock), covers);
  return Object.assign(
    resolved,
    scan,
    kind === 'total'
      ? { kind, unitId: null }
      : { kind: kind === 'extra' ? kind : scan.kind },
  );
}

const REQUIRED_FIELDS: Partial<Record<EntryKind, (keyof NewCount)[]>> = {
  total: ['quantity'],
  missing: ['packageId'],
  skip: ['packageId'],
  undo: ['targetIds'],
  recount: ['targetIds'],
  discard: ['targetIds'],
  add: ['targetIds'],
  confirm: ['targetIds', 'asOf'],
  link: ['packageId'],
  reason: ['packageId', 'reason'],
};

/** The field that makes a count unusable, and why. `pkg` is of the line's product. */
export function countProblem(count: ResolvedCount, pkg: Package | undefined) {
  const problem = (field: keyof NewCount, message: string) => ({
    field,
    message,
  });
  const absent = REQUIRED_FIELDS[count.kind]?.find(
    field => count[field] == null,
  );
  if (absent)
    return problem(absent, `is required for the kind "${count.kind}"`);
  if (
    !count.code &&
    !isAttendance(count) &&
    !count.packageId &&
    !count.productId
  ) {
    return problem('code', 'is required');
  }
  if (count.packageId && count.productId)
    return problem('productId', 'cannot be given with a packageId');
  if (!pkg && (count.packageId || count.productId)) {
    return problem(
      count.packageId ? 'packageId' : 'productId',
      'is not stocked at this location',
    );
  }
  if (count.quantity == null) return undefined;
  if (count.kind !== 'total')
    return problem('quantity', 'belongs only on a total');
  // A whole number suits every unit.
  const message =
    pkg &&
    !Number.isInteger(count.quantity) &&
    quantityProblem(count.quantity, pkg.unitOfMeasure);
  return message
    ? problem('quantity', `${message} for ${pkg.productName}`)
    : undefined;
}
