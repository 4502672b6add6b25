import { api, type BodyOf } from '@dispensary/domain';

import { serverChosen } from '@/features/session/deviceSlice';
import { locationPicked, signedIn, signedOut } from '@/features/session/slice';
import { openStore } from '@/redux/store';

import { CopyFile } from './copy/CopyFile';
import { Device } from './Device';
import type { Platform } from './Platform';
import { ApiError, OFFLINE, toResult } from './server/ApiFailure';
import type { Call } from './server/http';
import { queries } from './server/queries';
import { Signal } from './Signal';
import { UserSession } from './UserSession';

/** What one browser tab tells the others. */
export interface TabMessage {
  event: 'outboxChanged' | 'signedOut';
  userId: string;
}

/** The root of the data layer. It keeps a UserSession in step with the store. */
export class Client {
  session?: UserSession;
  readonly sessionChanged = new Signal();
  readonly toOtherTabs = new Signal<TabMessage>();
  /** In memory only: a signed-out token must not stay on disk. */
  private readonly unrevoked = new Set<string>();
  /** A sign-in waits for this, or its fresh copy could be erased too. */
  private erasing?: Promise<unknown>;
  private readonly stopFollowing: () => void;

  /** Rejects, having written nothing, if the saved session cannot be read. */
  static async open(platform: Platform) {
    const store = await openStore(platform.openStorage('session'));
    return new Client(new Device(platform, store));
  }

  private constructor(readonly device: Device) {
    this.stopFollowing = device.store.subscribe(() => this.followStore());
    this.followStore();
    device.reachability.checked.subscribe(({ online, changed }) => {
      if (changed) this.session?.abortBackgroundCalls();
      if (!online) return;
      void this.session?.resume(changed);
      for (const token of this.unrevoked) void this.revoke(token);
    });
    void device.reachability.check();
  }

  /** Public endpoints go without the token: their 401 is about what was typed. */
  readonly call: Call = (endpoint, args, options) =>
    this.session && endpoint.access !== 'public'
      ? this.session.call(endpoint, args, options)
      : this.device.connect()(endpoint, args, options);

  readonly signIn = async (body: BodyOf<typeof api.signIn>) =>
    this.adoptSession(await this.call(api.signIn, { body }));

  readonly adoptSession = async ({ token }: { token: string }) => {
    const { store, log, reachability } = this.device;
    const [account] = await Promise.all([
      this.device.connect(token)(api.getAccount, {}),
      reachability.check(),
    ]);
    // The check measures the clock, without which no count may be made (C1).
    if (!store.getState().sync.online) throw new ApiError(OFFLINE);
    if (store.getState().device.lastUserId !== account.user.id)
      await log.clear();
    await this.erasing;
    log.scoped('session').info('Signed in');
    store.dispatch(signedIn({ token, account }));
    await store.flush();
  };

  /** Erases the user's stock from the device. Their outbox waits for their return. */
  readonly signOut = async () => {
    const { session, device } = this;
    if (!session) return;
    void this.revoke(session.token);
    device.log.scoped('session').info('Signed out');
    device.store.dispatch(signedOut());
    this.toOtherTabs.emit({ event: 'signedOut', userId: session.userId });
    const erased = session
      .close()
      .then(() =>
        CopyFile.eraseUser(device.platform.openStorage('copy'), session.userId),
      );
    this.erasing = Promise.allSettled([this.erasing, erased]);
    await Promise.all([device.store.flush(), erased]);
  };

  readonly pickLocation = (locationId: string | null) => {
    this.device.store.dispatch(locationPicked(locationId));
    void this.device.store.flush();
  };

  /** Keeps the address only if one of our servers answers there. */
  readonly setServerUrl = async (serverUrl: string) => {
    const { store, reachability } = this.device;
    if (!(await reachability.probe(serverUrl))) {
      throw new Error(`No Dispensary Inventory server answers at ${serverUrl}`);
    }
    store.dispatch(serverChosen(serverUrl));
    await reachability.check();
  };

  hearOtherTab({ event, userId }: TabMessage) {
    if (this.session?.userId !== userId) return;
    if (event === 'signedOut') this.device.store.dispatch(signedOut());
    else void this.session.readOutbox();
  }

  async close() {
    this.stopFollowing();
    this.device.reachability.stop();
    this.device.store.dispatch(queries.util.resetApiState());
    await this.session?.close();
  }

  private async revoke(token: string) {
    this.unrevoked.add(token);
    const { error } = await toResult(
      this.device.connect(token)(api.signOut, {}),
    );
    if (!error || error.status === 401) this.unrevoked.delete(token);
  }

  private followStore() {
    const { store } = this.device;
    const { token, account, locationId } = store.getState().session;
    const previous = this.session;
    if ((previous?.token ?? null) !== token) {
      void previous?.close();
      this.session =
        token && account ? this.openSession(token, account.user.id) : undefined;
      store.dispatch(queries.util.resetApiState());
    }
    this.session?.setLocation(locationId);
    this.sessionChanged.emit();
  }

  private openSession(token: string, userId: string) {
    const session = new UserSession(this.device, token, userId);
    session.outbox.written.subscribe(() =>
      this.toOtherTabs.emit({ event: 'outboxChanged', userId }),
    );
    void session.readOutbox().then(session.sender.start);
    return session;
  }
}
