/** "1 package", "1,200 packages". */
export const countOf = (count: number, one: string, many = `${one}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? one : many}`;

/** Alphabetical, with "Lot 9" before "Lot 10". */
export const compareNames = new Intl.Collator('en-US', { numeric: true })
  .compare;
