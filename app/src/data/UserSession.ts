import { api, countOf } from '@dispensary/domain';

import { accountRead, sessionExpired } from '@/features/session/slice';
import { answersOutdated, syncChanged } from '@/features/sync/slice';

import { CopyFile } from './copy/CopyFile';
import { DeviceCopy } from './copy/DeviceCopy';
import type { Device } from './Device';
import type { Operation } from './outbox/operation';
import { Outbox } from './outbox/Outbox';
import { OutboxFile } from './outbox/OutboxFile';
import { operations } from './outbox/registry';
import { Sender } from './outbox/Sender';
import { Timer } from './Platform';
import {
  ApiError,
  failureOf,
  OFFLINE,
  type Result,
  toResult,
  unwrap,
} from './server/ApiFailure';
import { BULK_CALL_MS, type Call } from './server/http';
import { coalesced, messageOf } from './tasks';
import { Workspace } from './Workspace';

export const NOT_SAVED =
  'Not saved: this device’s storage is full or unavailable. Free some space and try again.';

/** Everything done under one token. Once closed, it sends nothing more. */
export class UserSession {
  readonly outbox: Outbox;
  readonly sender: Sender;
  workspace?: Workspace;
  private readonly send: Call;
  private background = new AbortController();
  private accountIsStale = true;
  private closed = false;

  constructor(
    private readonly device: Device,
    readonly token: string,
    readonly userId: string,
  ) {
    const { platform, log } = device;
    this.send = device.connect(token);
    this.outbox = new Outbox(
      new OutboxFile(platform.openStorage('outbox'), userId),
      operations,
    );
    this.sender = new Sender({
      outbox: this.outbox,
      call: this.callInBackground,
      catchUp: locationId => this.catchUp(locationId),
      timer: new Timer(platform),
      logger: log.scoped('outbox'),
    });
  }

  readonly call: Call = async (endpoint, args, options) => {
    if (this.closed) throw new ApiError(OFFLINE);
    const { reachability, store, log } = this.device;
    const result = await toResult(this.send(endpoint, args, options));
    const { error } = result;
    reachability.observe(!error || error.kind === 'refused');
    if (error && error.kind !== 'offline' && !this.closed) {
      log
        .scoped('server')
        .warning(`${endpoint.method} ${endpoint.path}: ${error.message}`);
      if (error.status === 401) store.dispatch(sessionExpired());
    }
    return unwrap(result);
  };

  /** These may be large, so they get longer, but end as soon as the server is lost. */
  private readonly callInBackground: Call = (endpoint, args) =>
    this.call(endpoint, args, {
      timeout: BULK_CALL_MS,
      signal: this.background.signal,
    });

  /** Resolves once the operation is on disk and shows in the tables. */
  async enqueue<Payload>(
    locationId: string,
    { kind }: Operation<Payload>,
    payload: Payload,
  ) {
    const { store, clock, log } = this.device;
    const { error } = await toResult(
      this.outbox.add(locationId, { kind, payload, queuedAt: clock.now() }),
    );
    const { online, storageFull } = store.getState().sync;
    if (storageFull !== Boolean(error))
      store.dispatch(syncChanged({ storageFull: !storageFull }));
    if (error) {
      log.scoped('outbox').error(`Could not save (${kind}): ${error.message}`);
      throw new Error(NOT_SAVED);
    }
    if (online) this.sender.nudge();
  }

  /** Succeeds once the server has everything queued about the subject. */
  async drained(subject: string): Promise<Result<true>> {
    const { outbox, sender } = this;
    if (outbox.count('waiting', subject) > 0) {
      const { error } = await toResult(sender.flush());
      if (error && outbox.count('waiting', subject) > 0) return { error };
    }
    const refused = outbox.count('refused', subject);
    if (refused === 0) return { data: true };
    const message = `The server refused ${countOf(refused, 'change')}. Open Sync to retry or discard.`;
    return { error: { kind: 'refused', code: 'refused_operations', message } };
  }

  readonly refreshAccount = coalesced(async () => {
    const { data } = await toResult(this.call(api.getAccount, {}));
    this.accountIsStale = !data;
    if (!data || this.closed) return;
    const { store } = this.device;
    if (
      JSON.stringify(data) !== JSON.stringify(store.getState().session.account)
    ) {
      store.dispatch(accountRead(data));
    }
  });

  /** Brings all that is shown up to date, as after a write. */
  async refresh() {
    this.device.store.dispatch(answersOutdated());
    await Promise.all([this.workspace?.sync(), this.refreshAccount()]);
  }

  async readOutbox() {
    await this.outbox
      .reload()
      .catch(error =>
        this.device.log
          .scoped('outbox')
          .error(`Could not read: ${messageOf(error)}`),
      );
  }

  /** Runs each time the server answers a check, and mends whatever was lost since the last. */
  async resume(wasOffline: boolean) {
    if (wasOffline) this.device.store.dispatch(answersOutdated());
    if (wasOffline || this.accountIsStale) void this.refreshAccount();
    if (this.workspace?.status.opened) {
      this.workspace.rejoin();
      void this.workspace.sync();
    }
    await this.readOutbox();
    this.sender.start();
  }

  abortBackgroundCalls() {
    this.background.abort();
    this.background = new AbortController();
  }

  setLocation(locationId: string | null) {
    if ((this.workspace?.copy.locationId ?? null) === locationId) return;
    void this.workspace?.close();
    this.workspace = locationId
      ? new Workspace(this.device, this, this.openCopy(locationId))
      : undefined;
    void this.workspace?.open();
  }

  async close() {
    this.closed = true;
    this.sender.stop();
    this.abortBackgroundCalls();
    await this.workspace?.close();
  }

  private openCopy(locationId: string) {
    const { platform, log } = this.device;
    const file = new CopyFile(
      platform.openStorage('copy'),
      this.userId,
      locationId,
    );
    return new DeviceCopy(
      locationId,
      file,
      this.callInBackground,
      log.scoped('stock'),
    );
  }

  private async catchUp(locationId: string) {
    const active = this.workspace?.copy;
    const copy =
      active?.locationId === locationId ? active : this.openCopy(locationId);
    await copy.catchUp().catch(error => {
      // A location that the user has lost has no copy to keep right.
      if (![403, 404].includes(failureOf(error).status ?? 0)) throw error;
    });
  }
}
