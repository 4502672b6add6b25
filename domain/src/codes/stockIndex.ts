import type { Package } from '../catalog/records';
import { gtinOf } from './gtin';

const productCodeKeys = (code: string) => {
  const gtin = gtinOf(code);
  return gtin ? [code.toUpperCase(), `gtin ${gtin}`] : [code.toUpperCase()];
};

const KEYS = {
  tag: (pkg: Package) => [pkg.tag],
  sourceTag: (pkg: Package) => pkg.sourceTags.map(tag => tag.toUpperCase()),
  productId: (pkg: Package) => [pkg.productId],
  productCode: (pkg: Package) =>
    [pkg.sku, ...pkg.barcodes].filter(Boolean).flatMap(productCodeKeys),
};
type KeyName = keyof typeof KEYS;

const hasSameKeys = (a: Package, b: Package | undefined) =>
  a === b ||
  (a.id === b?.id &&
    Object.values(KEYS).every(keysOf => keysOf(a).join() === keysOf(b).join()));

/** One location's packages, by every code that they answer to. */
export class StockIndex {
  readonly packages: readonly Package[];
  private readonly positions: Map<string, number>;
  private readonly idsByKey: Partial<Record<KeyName, Map<string, string[]>>>;

  /** Given the previous index, a change of quantity or room keeps its code tables. */
  constructor(packages: readonly Package[], previous?: StockIndex) {
    this.packages = packages;
    const isAlike =
      previous?.packages.length === packages.length &&
      packages.every((pkg, position) =>
        hasSameKeys(pkg, previous.packages[position]),
      );
    this.positions = isAlike ? previous.positions : new Map();
    this.idsByKey = isAlike ? previous.idsByKey : {};
    if (!isAlike)
      packages.forEach((pkg, position) => this.positions.set(pkg.id, position));
  }

  /** Its index in `packages`. */
  positionOf(id: string) {
    return this.positions.get(id);
  }

  get(id: string) {
    const position = this.positionOf(id);
    return position === undefined ? undefined : this.packages[position];
  }

  withTag(tag: string): Package | undefined {
    return this.find('tag', tag.toUpperCase())[0];
  }

  madeFrom(sourceTag: string) {
    return this.find('sourceTag', sourceTag.toUpperCase());
  }

  ofProduct(productId: string) {
    return this.find('productId', productId);
  }

  /** By SKU or barcode: as written, or else as another form of the same number. */
  withProductCode(code: string) {
    return (
      productCodeKeys(code)
        .map(key => this.find('productCode', key))
        .find(found => found.length > 0) ?? []
    );
  }

  private find(name: KeyName, key: string) {
    const ids = (this.idsByKey[name] ??= this.tabulate(name)).get(key) ?? [];
    return ids.map(id => this.get(id)!);
  }

  private tabulate(name: KeyName) {
    const table = new Map<string, string[]>();
    for (const pkg of this.packages) {
      for (const key of KEYS[name](pkg)) {
        const ids = table.get(key);
        if (!ids) table.set(key, [pkg.id]);
        else if (ids.at(-1) !== pkg.id) ids.push(pkg.id);
      }
    }
    return table;
  }
}
