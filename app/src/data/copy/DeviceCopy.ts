import { api, type Changes } from '@dispensary/domain';

import type { Logger } from '@/logger';

import type { Call } from '../server/http';
import { Signal } from '../Signal';
import { coalesced, messageOf } from '../tasks';
import type { CopyFile, Segment } from './CopyFile';
import {
  applyChanges,
  clearTables,
  commitTables,
  confirmedRows,
  createTables,
  dropOldStockChanges,
} from './tables';

function holdsOnlyCounts({ from, to, changes }: Segment) {
  const { counts = [], ...others } = changes;
  return (
    new Set(counts.map(({ version }) => version)).size === to - from &&
    Object.values(others).every(records => records.length === 0)
  );
}

/** One location's records as of one of its versions, in memory and on disk. */
export class DeviceCopy {
  readonly tables = createTables();
  /** Fires when the location has changed by more than entries in open audits. */
  readonly advanced = new Signal();
  /** Null until the first download. */
  version: number | null = null;
  private saved: Promise<void> = Promise.resolve();
  private loaded?: Promise<void>;
  private closed = false;

  constructor(
    readonly locationId: string,
    private readonly file: CopyFile,
    private readonly call: Call,
    private readonly logger: Logger,
  ) {}

  load() {
    return (this.loaded ??= this.read());
  }

  private async read() {
    const segments = await this.file.read().catch(error => {
      this.logger.error(
        `The saved stock could not be read: ${messageOf(error)}`,
      );
      return [];
    });
    for (const { to, changes } of segments) {
      applyChanges(this.tables, changes);
      this.version = to;
    }
    commitTables(this.tables);
  }

  /** Fetches exactly what was missed, and resolves once that is saved. */
  readonly catchUp = coalesced(async () => {
    await this.load();
    const query = { locationId: this.locationId, since: this.version ?? 0 };
    const {
      since: from,
      version: to,
      ...changes
    } = await this.call(api.getChanges, { query });
    const isReplacement = from < query.since;
    if (isReplacement) {
      this.logger.warning(
        'The server was restored, so its stock replaces ours',
      );
      await this.file.erase();
    }
    if (this.closed) throw new Error('The location was closed');
    if (isReplacement) clearTables(this.tables);
    if (isReplacement || !this.has(to)) this.apply({ from, to, changes });
    // A save that failed is tried again, though nothing has changed.
    else if (this.file.needsRewrite && this.version === to)
      this.save({ from, to, changes });
    await this.saved;
  });

  /** Applies one transaction's records, if it is the very next one. */
  applyNext(version: number, changes: Partial<Changes>) {
    if (this.version === version - 1) {
      this.apply({ from: this.version, to: version, changes });
    }
  }

  has(version: number) {
    return this.version !== null && this.version >= version;
  }

  close() {
    this.closed = true;
    return this.saved;
  }

  private apply(segment: Segment) {
    if (this.closed) return;
    applyChanges(this.tables, segment.changes);
    this.version = segment.to;
    this.save(segment);
    commitTables(this.tables);
    if (!holdsOnlyCounts(segment)) this.advanced.emit();
  }

  private save(segment: Segment) {
    if (this.file.needsRewrite) dropOldStockChanges(this.tables);
    this.saved = this.file
      .write(
        this.file.needsRewrite
          ? { from: 0, to: segment.to, changes: confirmedRows(this.tables) }
          : segment,
      )
      .catch(error =>
        this.logger.error(`The stock could not be saved: ${messageOf(error)}`),
      );
  }
}
