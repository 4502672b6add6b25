export type Cell = string | number | null;

export interface Column {
  header: string;
  /** In characters. A PDF shares its page out in the same proportions. */
  width: number;
  kind?: 'code' | 'quantity' | 'change' | 'cost';
}

export interface Table {
  title: string;
  columns: Column[];
  rows: Cell[][];
}

/** What a record says, whatever file it is written to. */
export interface Report {
  title: string;
  /** Without its extension. */
  filename: string;
  facts: [label: string, value: string][];
  /** A CSV holds only the first. */
  tables: [Table, ...Table[]];
  /** Who is to sign it. */
  signatures?: string[];
}

export type ColumnOf<Item> = Column & {
  cell: (item: Item) => Cell | undefined;
};

export const tableOf = <Item>(
  title: string,
  items: readonly Item[],
  columns: ColumnOf<NoInfer<Item>>[],
): Table => ({
  title,
  columns,
  rows: items.map(item => columns.map(({ cell }) => cell(item) ?? null)),
});

export const isNumeric = ({ kind }: Column) =>
  kind !== undefined && kind !== 'code';
