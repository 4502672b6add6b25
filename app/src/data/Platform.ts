import type { AxiosAdapter } from 'axios';

import type { OpenChannel } from './server/channel';
import type { Storage, StorageName } from './storage';

/** Everything that the data layer needs from outside, so that it also runs in Node. */
export interface Platform {
  openStorage(name: StorageName): Storage;
  /** Axios picks the platform's own when this is left out. */
  httpAdapter?: AxiosAdapter;
  openChannel: OpenChannel;
  /** The device's clock, which may be wrong. */
  now(): number;
  /** Returns the function that cancels the task. */
  schedule(task: () => void, delayMs: number): () => void;
  /** The server that the app came from. A phone has none and asks its user. */
  origin?: string;
}

/** Holds at most one scheduled task. */
export class Timer {
  private cancelTask?: () => void;

  constructor(private readonly platform: Pick<Platform, 'schedule'>) {}

  get isSet() {
    return this.cancelTask !== undefined;
  }

  set(task: () => unknown, delayMs: number) {
    this.clear();
    this.cancelTask = this.platform.schedule(() => {
      this.cancelTask = undefined;
      task();
    }, delayMs);
  }

  clear() {
    this.cancelTask?.();
    this.cancelTask = undefined;
  }
}

export const backoffMs = (failures: number) =>
  Math.min(500 * 2 ** failures, 10_000);

export const scheduleTimeout: Platform['schedule'] = (task, delayMs) => {
  const timeout = setTimeout(task, delayMs);
  return () => clearTimeout(timeout);
};
