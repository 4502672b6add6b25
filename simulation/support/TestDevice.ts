import { randomUUID } from 'node:crypto';

import axios, { AxiosError } from 'axios';

import { changesSince, countingSince } from '@dispensary/domain';

import { Client } from '@/data/Client';
import { TABLE_NAMES } from '@/data/copy/tables';
import { scheduleTimeout } from '@/data/Platform';
import { openSocketChannel } from '@/data/server/channel';
import { MemoryDisk } from '@/data/testing/MemoryDisk';
import {
  countOperation,
  startAuditOperation,
} from '@/features/audits/operations';
import { roomMoveOperation } from '@/features/moves/operations';

const http = axios.getAdapter('http');
export const sendToServer = request => http({ ...request, proxy: false });
export const networkError = () =>
  new AxiosError('Network Error', AxiosError.ERR_NETWORK);

const byId = rows => Object.fromEntries(rows.map(row => [row.id, row]));

/** By table and id. Stock changes that no open audit needs may be held or dropped. */
function comparable(rowsOf) {
  const needed = rowsOf('audits')
    .filter(({ status }) => status === 'open')
    .flatMap(audit => {
      const entries = rowsOf('counts').filter(
        ({ auditId }) => auditId === audit.id,
      );
      return changesSince(
        rowsOf('stockChanges'),
        countingSince(audit, entries),
      );
    });
  return Object.fromEntries(
    TABLE_NAMES.map(name => [
      name,
      byId(name === 'stockChanges' ? needed : rowsOf(name)),
    ]),
  );
}

/** What a device ought to hold. */
export async function recordsOnServer({ admin, locationId }) {
  const changes = await admin.get(`/sync?locationId=${locationId}`);
  return comparable(name => changes[name]);
}

/** The app's real store, outbox and device copy, without screens. */
export class TestDevice {
  offline = false;
  /** Replace it to watch or spoil requests. */
  send = sendToServer;

  constructor(url, { disk = new MemoryDisk(), skewMs = 0, ...platform } = {}) {
    this.disk = disk;
    this.platform = {
      origin: url,
      openStorage: disk.open,
      now: () => Date.now() + skewMs,
      schedule: scheduleTimeout,
      httpAdapter: request =>
        this.offline ? Promise.reject(networkError()) : this.send(request),
      openChannel: (target, listener) =>
        openSocketChannel(target, {
          ...listener,
          advanced: advance => this.offline || listener.advanced(advance),
        }),
      ...platform,
    };
  }

  get state() {
    return this.client.device.store.getState();
  }

  get session() {
    return this.client.session;
  }

  get outbox() {
    return this.session.outbox;
  }

  get workspace() {
    return this.session?.workspace;
  }

  get tables() {
    return this.workspace.copy.tables;
  }

  records() {
    return comparable(name => this.tables[name].all());
  }

  /** Starts the app, or starts it again with only what is on disk. */
  async start() {
    void this.client?.close();
    this.client = await Client.open(this.platform);
  }

  /** Resolves once the location's status has every one of these flags. */
  reaches(...flags) {
    const { workspace } = this;
    return new Promise(resolve => {
      const check = () =>
        flags.every(flag => workspace.status[flag]) && resolve();
      workspace.statusChanged.subscribe(check);
      check();
    });
  }

  async restart() {
    await this.start();
    await this.reaches('opened');
  }

  async signIn({ token }, locationId) {
    if (!this.client) await this.start();
    await this.client.adoptSession({ token });
    await this.pickLocation(locationId);
  }

  async pickLocation(locationId) {
    this.client.pickLocation(locationId);
    await (this.offline
      ? this.reaches('opened')
      : this.reaches('caughtUp', 'live'));
  }

  async goOffline() {
    this.offline = true;
    await this.client.device.reachability.check();
  }

  async goOnline() {
    this.offline = false;
    await this.client.device.reachability.check();
  }

  /** Resolves once nothing is left in the outbox but what the server refused. */
  settled() {
    const { outbox } = this;
    return new Promise(resolve => {
      const check = () =>
        outbox.count('waiting') + outbox.count('delivered') === 0 && resolve();
      outbox.changed.subscribe(check);
      check();
    });
  }

  async startAudit({ id = randomUUID(), ...fields } = {}) {
    const { locationId } = this.workspace.copy;
    const audit = { id, locationId, startedAt: this.#now(), ...fields };
    await this.#enqueue(startAuditOperation, { audit, by: this.#author() });
    return id;
  }

  /** Counts one unit of the package. */
  async scan(auditId, pkg, fields = {}) {
    const count = {
      id: randomUUID(),
      kind: 'unit',
      code: pkg.sku,
      packageId: pkg.id,
      countedAt: this.#now(),
      ...fields,
    };
    await this.#enqueue(countOperation, {
      auditId,
      counts: [count],
      by: this.#author(),
    });
    return count;
  }

  move(pkg, toRoom, id = randomUUID()) {
    const fromRoomId = this.tables.packages.get(pkg.id).roomId;
    const move = {
      id,
      packageIds: [pkg.id],
      fromRoomId,
      toRoomId: toRoom.id,
      at: this.#now(),
    };
    return this.#enqueue(roomMoveOperation, { move, toRoomName: toRoom.name });
  }

  #enqueue(operation, payload) {
    return this.session.enqueue(
      this.workspace.copy.locationId,
      operation,
      payload,
    );
  }

  #now() {
    return this.client.device.clock.now();
  }

  #author() {
    const { id, displayName } = this.state.session.account.user;
    return { id, name: displayName };
  }
}
