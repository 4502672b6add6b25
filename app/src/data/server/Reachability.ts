import { api } from '@dispensary/domain';

import { clockMeasured } from '@/features/session/deviceSlice';
import { syncChanged } from '@/features/sync/slice';

import type { Device } from '../Device';
import { backoffMs, Timer } from '../Platform';
import { Signal } from '../Signal';
import { coalesced } from '../tasks';
import { toResult } from './ApiFailure';
import { createCall } from './http';
import { refineOffset } from './ServerClock';

const HEARTBEAT_MS = 15_000;
const PROBE_TIMEOUT_MS = 8_000;

/** "Online" means that our own server answers, whatever the network claims. */
export class Reachability {
  /** Fires after every check, with its outcome. */
  readonly checked = new Signal<{ online: boolean; changed: boolean }>();
  private readonly timer: Timer;
  private failures = 0;
  private stopped = false;

  constructor(private readonly device: Device) {
    this.timer = new Timer(device.platform);
  }

  readonly check = coalesced(async () => {
    if (this.stopped || !this.device.serverUrl) return;
    const online = await this.probe(this.device.serverUrl);
    if (this.stopped) return;

    const { store, log } = this.device;
    const changed = store.getState().sync.online !== online;
    if (changed) {
      log.scoped('connection').info(online ? 'Online' : 'Offline');
      store.dispatch(syncChanged({ online }));
    }
    if (online) this.failures = 0;
    this.timer.set(
      this.check,
      online ? HEARTBEAT_MS : backoffMs(this.failures++),
    );
    this.checked.emit({ online, changed });
  });

  /** Checks at once if a call's outcome contradicts what is shown. */
  observe(online: boolean) {
    if (this.device.store.getState().sync.online !== online) void this.check();
  }

  stop() {
    this.stopped = true;
    this.timer.clear();
  }

  /** Asks whether our server is at the address, and reads its clock. */
  async probe(serverUrl: string) {
    const { platform, store } = this.device;
    const sentAt = platform.now();
    const { data } = await toResult(
      createCall({ serverUrl }, platform.httpAdapter)(
        api.health,
        {},
        { timeout: PROBE_TIMEOUT_MS },
      ),
    );
    if (
      !data ||
      !api.health.response.shape.service.safeParse(data.service).success
    )
      return false;

    const serverTime = Date.parse(data.time);
    const sample = { sentAt, receivedAt: platform.now(), serverTime };
    const { clockOffsetMs } = store.getState().device;
    store.dispatch(clockMeasured(refineOffset(clockOffsetMs, sample)));
    return true;
  }
}
