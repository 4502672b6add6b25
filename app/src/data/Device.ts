import { clockMeasured } from '@/features/session/deviceSlice';
import { Log } from '@/logger';
import type { AppStore } from '@/redux/store';

import type { Platform } from './Platform';
import { createCall } from './server/http';
import { Reachability } from './server/Reachability';
import { ServerClock } from './server/ServerClock';

/** What lasts for as long as the app runs, whoever is signed in. */
export class Device {
  readonly log: Log;
  readonly clock: ServerClock;
  readonly reachability: Reachability;

  constructor(
    readonly platform: Platform,
    readonly store: AppStore,
  ) {
    this.log = new Log(platform.openStorage('log'), platform.now);
    this.clock = new ServerClock(platform.now, {
      get: () => store.getState().device.clockOffsetMs,
      set: offsetMs => store.dispatch(clockMeasured(offsetMs)),
    });
    this.reachability = new Reachability(this);
  }

  get serverUrl() {
    return this.platform.origin ?? this.store.getState().device.serverUrl;
  }

  connect(token?: string) {
    const { serverUrl, platform } = this;
    return createCall({ serverUrl, token }, platform.httpAdapter);
  }
}
