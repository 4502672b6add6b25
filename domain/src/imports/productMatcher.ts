import type { Product } from '../catalog/records';
import { groupBy, indexBy, indexById, unique } from '../collections';
import type { UnitOfMeasure } from '../quantity';
import { nameKey, type StockRow } from './stockRows';

export type ImportProduct = Omit<Product, 'orgId'>;

/** Finds the product of each row of a file, and collects the products to add or change. */
export class ProductMatcher {
  readonly added = new Set<ImportProduct>();
  readonly changed = new Set<ImportProduct>();
  private readonly byId;
  private readonly bySku;
  private readonly byName: Map<string, ImportProduct[]>;

  constructor(
    products: ImportProduct[],
    private readonly newId: () => string,
  ) {
    const copies = products.map(product => ({ ...product }));
    this.byId = indexById(copies);
    this.bySku = indexBy(copies, product => nameKey(product.sku));
    this.byName = groupBy(copies, product => nameKey(product.name));
  }

  get = (id: string) => this.byId.get(id);

  withSku = ({ sku }: StockRow) =>
    sku ? this.bySku.get(nameKey(sku)) : undefined;

  private named = (row: StockRow) =>
    this.byName.get(nameKey(row.productName)) ?? [];

  /** The unit of a row's product, if the book knew that before this file. */
  knownUnit(row: StockRow) {
    const owner = this.withSku(row);
    const units = unique(
      (owner ? [owner] : this.named(row))
        .filter(product => !this.added.has(product))
        .map(product => product.unitOfMeasure),
    );
    return units.length === 1 ? units[0] : undefined;
  }

  /** A name alone never chooses between products with different SKUs. */
  withName(row: StockRow, unit: UnitOfMeasure) {
    const alike = this.named(row).filter(
      product => product.unitOfMeasure === unit,
    );
    const only = !row.sku && alike.length === 1 ? alike[0] : undefined;
    return alike.find(product => !product.sku) ?? only;
  }

  add(row: StockRow, unitOfMeasure: UnitOfMeasure) {
    const product: ImportProduct = {
      id: this.newId(),
      sku: '',
      name: row.productName,
      unitOfMeasure,
      category: '',
      barcodes: [],
      unitCost: null,
    };
    this.added.add(product);
    const alike = this.named(row);
    alike.push(product);
    this.byName.set(nameKey(product.name), alike);
    return product;
  }

  /** Fills in what a product lacks. Nothing that it has is overwritten. */
  enrich(product: ImportProduct, row: StockRow) {
    const gains: Partial<ImportProduct> = {};
    if (row.sku && !product.sku) {
      gains.sku = row.sku;
      this.bySku.set(nameKey(row.sku), product);
    }
    if (row.category && !product.category) gains.category = row.category;
    if (row.unitCost !== undefined && product.unitCost === null)
      gains.unitCost = row.unitCost;
    if (row.barcodes?.some(code => !product.barcodes.includes(code)))
      gains.barcodes = unique([...product.barcodes, ...row.barcodes]);
    if (Object.keys(gains).length === 0) return;
    Object.assign(product, gains);
    if (!this.added.has(product)) this.changed.add(product);
  }
}
