import { matchCode } from '../codes/match';
import type { StockIndex } from '../codes/stockIndex';

/** A box may bear both a barcode and a Retail ID. Seen together they are one unit. */
export function isCoveredByRetailId(
  code: string,
  frame: readonly string[],
  stock: StockIndex,
) {
  const { kind, packages } = matchCode(code, stock);
  return (
    kind === 'product' &&
    frame
      .map(other => matchCode(other, stock))
      .some(
        other =>
          other.kind === 'retailId' &&
          other.packages.some(pkg => packages.includes(pkg)),
      )
  );
}
