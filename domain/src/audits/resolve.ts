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
  const { kind } = count;
  if (kind && !needsMatching(count)) return { ...count, kind };
  const match = matchCode(count.code, stock);
  const named = count.packageId ? stock.get(count.packageId) : undefined;
  const scan = draftOfScan(
    named ? { ...match, packages: [named] } : match,
    covers,
  );
  const line = needsMatching(count) ? scan : count;
  const isTotal = kind ? kind === 'total' : count.quantity != null;
  return {
    ...count,
    kind: isTotal ? 'total' : kind === 'extra' ? kind : scan.kind,
    code: match.code,
    packageId: line.packageId,
    productId: line.productId,
    unitId: isTotal ? null : scan.unitId,
  };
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
