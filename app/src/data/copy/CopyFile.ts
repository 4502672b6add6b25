import { type Changes, groupBy } from '@dispensary/domain';

import { keysUnder, readKeys, removeKeys, type Storage } from '../storage';
import { inTurn } from '../tasks';

/** What changed between two versions of a location. From 0, it is everything. */
export interface Segment {
  from: number;
  to: number;
  changes: Partial<Changes>;
}

// At most 1.2 MB in UTF-8. Android cannot read a value of more than 2 MB.
const CHARACTERS_PER_KEY = 400_000;
const MOST_SEGMENTS = 500;

const userPrefix = (userId: string) => `v1/${userId}/`;

function split(text: string) {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + CHARACTERS_PER_KEY;
    // Half of a surrogate pair would not survive being stored.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/**
 * A location's records on disk: one whole segment and the changes since. A key
 * names its versions and is never edited, so a save costs only what changed,
 * and a crash or a second tab can leave the copy older but never wrong.
 */
export class CopyFile {
  private readonly prefix: string;
  private readonly queue = inTurn();
  private segments = 0;
  private wholeLength = 0;
  private changesLength = 0;
  private hasGap = false;

  constructor(
    private readonly storage: Storage,
    userId: string,
    locationId: string,
  ) {
    this.prefix = `${userPrefix(userId)}${locationId}/`;
  }

  static async eraseUser(storage: Storage, userId: string) {
    await removeKeys(storage, await keysUnder(storage, userPrefix(userId)));
  }

  /** Whether the next save should be a whole segment. */
  get needsRewrite() {
    return (
      this.hasGap ||
      this.segments >= MOST_SEGMENTS ||
      this.changesLength > this.wholeLength + CHARACTERS_PER_KEY
    );
  }

  /** The longest unbroken run of segments, oldest first. */
  async read() {
    const stored = await this.list();
    const whole = stored.filter(({ from }) => from === 0).pop();
    const run: Segment[] = [];
    let version = -1;
    for (const segment of stored) {
      const { from, to, keys } = segment;
      if (segment !== whole && (from > version || to <= version)) continue;
      const parts = await readKeys(this.storage, keys);
      const text = keys.map(key => parts[key]).join('');
      run.push({ from, to, changes: JSON.parse(text) });
      this.account(from, text);
      version = to;
    }
    return run;
  }

  write({ from, to, changes }: Segment) {
    const text = JSON.stringify(changes);
    const entries = split(text).map((part, index, { length }) => [
      `${this.prefix}${from}-${to}-${length}/${String(index).padStart(4, '0')}`,
      part,
    ]);
    this.account(from, text);
    return this.queue(async () => {
      await this.storage.setMany(Object.fromEntries(entries)).catch(error => {
        this.hasGap = true;
        throw error;
      });
      if (from === 0) await this.removeCoveredBy(to);
    });
  }

  erase() {
    return this.queue(async () =>
      removeKeys(this.storage, await keysUnder(this.storage, this.prefix)),
    );
  }

  private account(from: number, text: string) {
    if (from === 0) {
      this.wholeLength = text.length;
      this.segments = this.changesLength = 0;
      this.hasGap = false;
    } else {
      this.segments += 1;
      this.changesLength += text.length;
    }
  }

  private async removeCoveredBy(version: number) {
    const covered = (await this.list()).filter(
      ({ from, to }) => to < version || (to === version && from > 0),
    );
    await removeKeys(
      this.storage,
      covered.flatMap(({ keys }) => keys),
    );
  }

  private async list() {
    const byName = groupBy(await keysUnder(this.storage, this.prefix), key =>
      key.slice(this.prefix.length, key.lastIndexOf('/')),
    );
    return Array.from(byName, ([name, keys]) => {
      const [from, to] = name.split('-');
      return { from: Number(from), to: Number(to), keys };
    }).sort((a, b) => a.to - b.to);
  }
}
