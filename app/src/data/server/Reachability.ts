import { api } from '@dispensary/domain';

import { syncChanged } from '@/features/sync/slice';

import type { Device } from '../Device';
import { backoffMs, Timer } from '../Platform';
import { Signal } from '../Signal';
import { coalesced } from '../tasks';
import { toResult } from './ApiFailure';
import { createCall } from './http';

const HEARTBEAT_MS = 15_000;
const PROBE_TIMEOUT_MS = 8_000;

/** "Online" means that our own server answers, whatever the network claims. */
export class Reachability {
  /** Fires after each heartbeat or requested check, and whenever the state changes. */
  readonly checked = new Signal<{ online: boolean; changed: boolean }>();
  private readonly timer: Timer;
  private failures = 0;
  private isRequested = false;
  private stopped = false;

  constructor(private readonly device: Device) {
    this.timer = new Timer(device.platform);
  }

  readonly check = () => {
    this.isRequested = true;
    return this.run();
  };

  /** Checks at once if a call's outcome contradicts what is shown. */
  observe(online: boolean) {
    if (this.device.store.getState().sync.online !== online) void this.run();
  }

  private readonly run = coalesced(async () => {
    if (this.stopped || !this.device.serverUrl) return;
    const online = await this.probe(this.device.serverUrl);
    if (this.stopped) return;

    const { store, log } = this.device;
    const changed = store.getState().sync.online !== online;
    // Otherwise a call that always fails would be retried without any pause.
    if (!changed && !this.isRequested) return;
    this.isRequested = false;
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

  stop() {
    this.stopped = true;
    this.timer.clear();
  }

  /** Asks whether our server is at the address, and reads its clock. */
  async probe(serverUrl: string) {
    const { platform, clock } = this.device;
    const sentAt = clock.readDevice();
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

    clock.measure(sentAt, Date.parse(data.time));
    return true;
  }
}
