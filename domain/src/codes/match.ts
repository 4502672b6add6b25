import type { Package } from '../catalog/records';
import { cleanCode } from './clean';
import { parseRetailId, unitIdOf } from './retailId';
import type { StockIndex } from './stockIndex';

export interface CodeMatch {
  kind: 'tag' | 'product' | 'retailId' | 'unknown';
  /** The code, cleaned. */
  code: string;
  /** Every package that the code may mean; none when unknown. */
  packages: Package[];
  /** The unit that a Retail ID names, whether or not its package is known. */
  unitId: string | null;
}

/** The active ones, or all of them if none is. */
export function preferActive(packages: Package[]) {
  const active = packages.filter(pkg => pkg.status === 'active');
  return active.length > 0 ? active : packages;
}

/** C5: a unit keeps the label of the package that it was first packed in. */
function holdersOfUnit(tag: string, stock: StockIndex) {
  const own = stock.withTag(tag);
  if (own?.status === 'active') return [own];
  const descendants = preferActive(stock.madeFrom(tag));
  return own && descendants[0]?.status !== 'active' ? [own] : descendants;
}

/** C5, C6: what a scanned or typed code stands for at this location. */
export function matchCode(raw: string, stock: StockIndex): CodeMatch {
  const code = cleanCode(raw);
  const found = (kind: CodeMatch['kind'], packages: Package[]) =>
    packages.length > 0 ? { kind, code, packages, unitId: null } : undefined;

  const tagged = stock.withTag(code);
  const plain =
    found('tag', tagged ? [tagged] : []) ??
    found('product', stock.withProductCode(code)) ??
    // A split with no tag of its own still wears its parent's.
    found(
      'tag',
      stock.madeFrom(code).filter(pkg => pkg.provisionalTag),
    );
  if (plain) return plain;

  const retailId = parseRetailId(code);
  const packages = retailId ? holdersOfUnit(retailId.tag, stock) : [];
  return {
    kind: packages.length > 0 ? 'retailId' : 'unknown',
    code,
    packages,
    unitId: retailId ? unitIdOf(retailId) : null,
  };
}
