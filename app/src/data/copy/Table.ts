import { Signal, type Unsubscribe } from '../Signal';

export interface Change<Row> {
  id: string;
  before?: Row;
  after?: Row;
}

export type Edit<Row> = (row: Row | undefined) => Row | undefined;

/** What screens see of one kind of record. */
export interface Table<Row> {
  readonly size: number;
  get(id: string): Row | undefined;
  /** Unsorted. The same array is returned until the table changes. */
  all(): readonly Row[];
  subscribe(listener: (changes: Change<Row>[]) => void): Unsubscribe;
}

/**
 * The server's records with this device's unsent edits laid over them. It is
 * mutable and outside Redux so that a scan or an event touches one row,
 * however many there are. Listeners hear of changes at `commit`.
 */
export class LayeredTable<Row extends { id: string }> implements Table<Row> {
  private readonly confirmed = new Map<string, Row>();
  private readonly edits = new Map<string, Edit<Row>[]>();
  private readonly visible = new Map<string, Row>();
  private readonly changed = new Signal<Change<Row>[]>();
  private uncommitted = new Map<string, Change<Row>>();
  private rows?: readonly Row[];

  readonly subscribe = this.changed.subscribe;

  readonly get = (id: string) => this.visible.get(id);

  readonly all = () => (this.rows ??= Array.from(this.visible.values()));

  get size() {
    return this.visible.size;
  }

  confirmedRows() {
    return Array.from(this.confirmed.values());
  }

  getConfirmed(id: string) {
    return this.confirmed.get(id);
  }

  put(row: Row) {
    this.confirmed.set(row.id, row);
    this.show(row.id);
  }

  remove(id: string) {
    this.confirmed.delete(id);
    this.show(id);
  }

  /** Returns the function that takes the edit away again. */
  overlay(id: string, edit: Edit<Row>) {
    this.edits.set(id, [...(this.edits.get(id) ?? []), edit]);
    this.show(id);
    return () => {
      const others = this.edits.get(id)?.filter(other => other !== edit);
      if (others?.length) this.edits.set(id, others);
      else this.edits.delete(id);
      this.show(id);
    };
  }

  commit() {
    if (this.uncommitted.size === 0) return;
    const changes = Array.from(this.uncommitted.values());
    this.uncommitted = new Map();
    this.changed.emit(changes);
  }

  private show(id: string) {
    const before = this.visible.get(id);
    let after = this.confirmed.get(id);
    this.edits.get(id)?.forEach(edit => (after = edit(after)));
    if (after === before) return;

    if (after) this.visible.set(id, after);
    else this.visible.delete(id);
    this.rows = undefined;

    const change = this.uncommitted.get(id);
    if (change) change.after = after;
    else this.uncommitted.set(id, { id, before, after });
  }
}
