import type { FileKind } from '@dispensary/domain';

import type { HeaderNames } from './headers';

export interface Layout {
  name: string;
  /** The file has this layout if it has every header of one of these. */
  signs: string[][];
  /** Where it departs from the usual headers. */
  headers?: HeaderNames;
  /** Shown when its columns still have to be chosen. */
  advice?: string;
  /** Why it cannot be used at all. */
  refusal?: string;
}

export const OWN_LAYOUT = 'Your own columns';

export const NOT_ON_THE_SHELF =
  'This export lists packages that have left the store. In Metrc, export the Active tab of Packages.';

export const NO_TAGS: Record<FileKind, string> = {
  stock:
    'This file has no package tags (24 letters and digits), so it may be a product catalog. Export inventory by package with its tag column, or the Active tab of Packages in Metrc.',
  sales:
    'This file has no package tags (24 letters and digits). Export sales by line item, with the package tag column.',
};

/** The first that fits is taken. */
export const LAYOUTS: Record<FileKind, Layout[]> = {
  stock: [
    {
      name: 'Metrc transfers',
      signs: [['Package', 'Shipped Quantity'], ['Destination License']],
      refusal: NOT_ON_THE_SHELF,
    },
    {
      name: 'Sales',
      signs: [
        ['Kind', 'Date and Time'],
        ['Receipt Number'],
        ['Sales Date Time'],
        ['Sold At'],
        ['Order ID'],
      ],
      refusal:
        'This file lists sales, not the stock on hand. Load it as a sales file.',
    },
    {
      name: 'T3 Packages',
      signs: [['Package Tag', 'Item', 'Current Quantity']],
      headers: { tag: ['Package Tag'], quantity: ['Current Quantity'] },
    },
    {
      name: 'Metrc Packages',
      signs: [
        ['Tag', 'Item', 'Quantity', 'Unit Of Measure'],
        ['Package', 'Item', 'Quantity', 'Unit Of Measure'],
      ],
      headers: { tag: ['Tag', 'Package'], product: ['Item'] },
    },
    {
      name: 'Dutchie',
      signs: [['Product', 'Quantity (including allocated)']],
      headers: { quantity: ['Quantity (including allocated)'] },
    },
    {
      name: 'Dutchie',
      signs: [
        ['Product', 'Package ID', 'Available'],
        ['Product', 'External package ID', 'Available'],
      ],
      headers: {
        quantity: ['Available'],
        allocated: ['Allocated', 'Allocated quantity'],
      },
    },
    {
      name: 'Treez',
      signs: [['productname', 'state_tracking_id']],
      headers: {
        tag: ['state_tracking_id'],
        quantity: ['available_units'],
        allocated: ['reserved_units'],
        packed: ['packed_and_ready_units'],
        unit: [],
      },
      advice:
        'In a Treez export, “amount” and its unit are the weight of one item, not the stock.',
    },
    {
      name: 'Cova',
      signs: [['Product', 'In Stock Qty']],
      headers: { quantity: ['In Stock Qty'], room: ['Room'] },
    },
    {
      name: 'Flowhub',
      signs: [['Product Name', 'Product Type', 'Quantity']],
    },
    {
      // Its product ids can look like tags.
      name: 'BLAZE',
      signs: [
        ['Shop', 'Product ID', 'Inventory Available'],
        ['Product', 'Total Prepackages'],
      ],
      refusal:
        'This BLAZE export lists products, with no package tags. Export batches with their tags, or the Active tab of Packages in Metrc.',
    },
    { name: 'Template', signs: [['Tag', 'Product', 'Quantity']] },
  ],
  sales: [
    {
      name: 'Template',
      signs: ['Date and Time', 'At', 'Date', 'Time'].map(time => [
        'Tag',
        'Quantity',
        time,
      ]),
    },
  ],
};

export const TEMPLATES: Record<FileKind, string> = {
  stock:
    'Tag,Product,Quantity,Unit,Room,SKU,Category,Unit Cost,Barcodes,Source Tags\r\n',
  sales: 'Tag,Quantity,Date and Time,Kind,Receipt,Line ID\r\n',
};
