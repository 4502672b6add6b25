import type { Package } from '../catalog/records';
import { sortByName } from '../wording';

export type Searchable = Pick<Package, 'productName' | 'tag'> &
  Partial<Pick<Package, 'sku' | 'barcodes'>>;

// Shorter runs of digits occur in nearly every tag.
const MIN_TAG_DIGITS = 3;

/** Searches ignore letter case, accents and apostrophes. */
export const foldForSearch = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toUpperCase();

const descriptions = new WeakMap<Searchable, string>();

function descriptionOf(item: Searchable) {
  let description = descriptions.get(item);
  if (description === undefined) {
    const { productName, sku = '', barcodes = [] } = item;
    description = foldForSearch(`${productName} ${sku} ${barcodes.join(' ')}`);
    descriptions.set(item, description);
  }
  return description;
}

/**
 * The packages whose name, SKU, barcodes or tag hold every word of the query.
 * Tags that end in it come first, as that is how staff read a damaged label.
 */
export function searchPackages<T extends Searchable>(
  items: readonly T[],
  query: string,
): readonly T[] {
  const words = foldForSearch(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  const tagWords = words.filter(word => word.length >= MIN_TAG_DIGITS);

  const byTagEnd: T[] = [];
  const byDescription: T[] = [];
  const byTagPart: T[] = [];
  for (const item of items) {
    const description = descriptionOf(item);
    const inDescription = (word: string) => description.includes(word);
    const inTag = (word: string) =>
      word.length >= MIN_TAG_DIGITS && item.tag.includes(word);
    if (!words.every(word => inDescription(word) || inTag(word))) continue;
    if (tagWords.some(word => item.tag.endsWith(word))) byTagEnd.push(item);
    else if (words.every(inDescription)) byDescription.push(item);
    else byTagPart.push(item);
  }
  return byTagEnd.concat(byDescription, byTagPart);
}

/** By product name, then tag. */
export const sortPackages = <T extends Searchable>(items: readonly T[]) =>
  sortByName(
    items,
    item => item.productName,
    (a, b) => (a.tag < b.tag ? -1 : 1),
  );
