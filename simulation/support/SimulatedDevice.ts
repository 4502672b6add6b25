import { networkError, sendToServer, TestDevice } from './TestDevice';

const WIFI_SIGN_IN_PAGE = {
  status: 200,
  headers: {},
  data: '<h1>Guest Wi-Fi</h1>',
};

/** A device whose network, disk and timers are all steps of a Scheduler. */
export class SimulatedDevice extends TestDevice {
  #scheduler;
  #channel;

  constructor(url, scheduler, skewMs) {
    super(url, { skewMs });
    this.#scheduler = scheduler;
    this.send = request => this.#send(request);
    this.disk.intercept = access => this.#waitForDisk(access);
    this.platform.openChannel = (target, listener) =>
      this.#openChannel(target, listener);
    this.platform.schedule = run => this.#later(run, { isTimer: true });
  }

  /** The battery dies: whatever had not reached the disk or the network is gone. */
  async crash() {
    await this.client.device.store.flush();
    this.offline = true;
    this.disk.intercept = () => new Promise(() => {});
    void this.client.close();
    await new Promise(setImmediate);
    this.#scheduler.cancelAllOf(this);
    this.disk.intercept = access => this.#waitForDisk(access);
  }

  /** Passes on one of the server's events: late, twice or not at all. */
  hear(locationId, deliver) {
    const channel = this.#channel;
    if (this.offline || channel?.locationId !== locationId) return;
    if (this.#scheduler.strikes('events dropped', 5)) return;
    const run = () => channel === this.#channel && deliver(channel.listener);
    const line = this.#scheduler.strikes('events reordered', 15)
      ? undefined
      : 'events';
    this.#later(run, { line });
    if (this.#scheduler.strikes('events repeated', 5)) this.#later(run);
  }

  #later(run, options) {
    return this.#scheduler.add({ owner: this, run, ...options });
  }

  #openChannel({ locationId }, listener) {
    const channel = { locationId, listener };
    const cancelJoin = this.#later(() => {
      this.#channel = channel;
      listener.joined();
    });
    return {
      rejoin() {},
      close: () => {
        cancelJoin();
        if (this.#channel === channel) this.#channel = undefined;
      },
    };
  }

  #waitForDisk({ name }) {
    if (name !== 'outbox' && name !== 'copy') return;
    return new Promise((resolve, reject) =>
      this.#later(
        () =>
          this.#scheduler.strikes('disk errors', 3)
            ? reject(new Error('Disk error'))
            : resolve(),
        { line: name },
      ),
    );
  }

  #send({ signal, ...request }) {
    const scheduler = this.#scheduler;
    const isWrite = request.method !== 'get';
    async function arrive() {
      const response = await sendToServer(request);
      if (response.status >= 500)
        throw new Error(`${request.url}: ${response.data}`);
      if (isWrite) await scheduler.afterWrite();
      return response;
    }
    // A request on its way has no owner: it arrives even if its device has died.
    const sendStray = () => scheduler.add({ isTimer: true, run: arrive });

    return new Promise((resolve, reject) => {
      const fail = () => reject(networkError());
      signal?.addEventListener('abort', fail);
      if (scheduler.strikes('requests dropped', 6)) return this.#later(fail);
      if (scheduler.strikes('Wi-Fi sign-in pages', 2))
        return this.#later(() => resolve({ ...WIFI_SIGN_IN_PAGE }));

      if (isWrite && scheduler.strikes('requests repeated later', 15))
        sendStray();
      if (
        isWrite &&
        scheduler.strikes('requests arriving after their time-out', 5)
      ) {
        sendStray();
        return this.#later(fail);
      }
      const { client } = this;
      scheduler.add({
        run: async () => {
          const response = await arrive();
          if (client !== this.client) return fail();
          this.#later(
            scheduler.strikes('replies dropped', 10)
              ? fail
              : () => resolve(response),
          );
        },
      });
    });
  }
}
