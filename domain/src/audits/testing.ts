import type { Package } from '../catalog/records';

let made = 0;

/** For tests: by default 10 units of a product of its own, in the room "vault". */
export function aPackage(fields: Partial<Package> = {}): Package {
  made += 1;
  return {
    id: `package-${made}`,
    locationId: 'main',
    roomId: 'vault',
    productId: `product-${made}`,
    tag: `1A4${String(made).padStart(21, '0')}`,
    quantity: 10,
    status: 'active',
    updatedAt: '2027-01-01T00:00:00.000Z',
    version: 1,
    productName: `Product ${made}`,
    sku: `SKU-${made}`,
    unitOfMeasure: 'each',
    category: 'Edibles',
    barcodes: [],
    unitCost: null,
    sourceTags: [],
    alsoInRoomIds: [],
    tare: null,
    lastCountedAt: null,
    parentId: null,
    provisionalTag: false,
    ...fields,
  };
}
