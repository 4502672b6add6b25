import { Signal } from '@/data/Signal';
import type { Storage } from '@/data/storage';
import { coalesced } from '@/data/tasks';

export type LogLevel = 'info' | 'warning' | 'error';

export interface LogEntry {
  id: number;
  at: string;
  level: LogLevel;
  module: string;
  message: string;
}

export type Logger = Record<LogLevel, (message: string) => void>;

const ENTRIES_KEPT = 1_000;
const LONGEST_MESSAGE = 400;
const STORAGE_KEY = 'v1';

// Callers log no bodies or headers. This also covers text from libraries.
const withoutSecrets = (message: string) =>
  message
    .replace(/\bBearer\s+\S+/gi, 'Bearer [hidden]')
    .replace(/((?:token|password|key)"?\s*[=:]\s*)"?[^\s"&]+"?/gi, '$1[hidden]')
    .replace(/\/\/[^\s/@]+@/g, '//[hidden]@');

/** The device's recent history, safe to share with whoever runs the server. */
export class Log {
  private entries: readonly LogEntry[] = [];
  private lastId = 0;
  private readonly changed = new Signal();
  private readonly loaded: Promise<void>;

  readonly subscribe = this.changed.subscribe;

  constructor(
    private readonly storage: Storage,
    private readonly now: () => number,
  ) {
    this.loaded = this.load().catch(() => undefined);
  }

  /** Newest first. */
  readonly all = () => this.entries;

  scoped(module: string): Logger {
    return {
      info: message => this.add('info', module, message),
      warning: message => this.add('warning', module, message),
      error: message => this.add('error', module, message),
    };
  }

  async clear() {
    await this.loaded;
    this.replace([]);
  }

  private async load() {
    const text = await this.storage.getItem(STORAGE_KEY);
    const earlier: LogEntry[] = text ? JSON.parse(text) : [];
    this.entries = [
      ...this.entries,
      ...earlier.map((entry, index) => ({ ...entry, id: -1 - index })),
    ];
    this.changed.emit();
  }

  private add(level: LogLevel, module: string, text: string) {
    const at = new Date(this.now()).toISOString();
    const message = withoutSecrets(text).slice(0, LONGEST_MESSAGE);
    const entry = { id: ++this.lastId, at, level, module, message };
    this.replace([entry, ...this.entries.slice(0, ENTRIES_KEPT - 1)]);
  }

  private replace(entries: readonly LogEntry[]) {
    this.entries = entries;
    this.changed.emit();
    // A log that cannot be saved has nowhere to say so, and stays in memory.
    this.save().catch(() => undefined);
  }

  private readonly save = coalesced(async () => {
    await this.loaded;
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(this.entries));
  });
}

export const formatLog = (entries: readonly LogEntry[]) =>
  entries
    .map(
      ({ at, level, module, message }) =>
        `${at} ${level} [${module}] ${message}\n`,
    )
    .reverse()
    .join('');
