import { type ChangeKind, type Changes, groupBy } from '@dispensary/domain';

import { locationSynced } from '@/features/session/deviceSlice';
import { answersOutdated } from '@/features/sync/slice';

import type { DeviceCopy } from './copy/DeviceCopy';
import type { Device } from './Device';
import { layOver } from './outbox/overlay';
import { Timer } from './Platform';
import { type ApiFailure, type Result, toResult } from './server/ApiFailure';
import type { ChangedRecord, Channel, ChannelListener } from './server/channel';
import { Signal } from './Signal';
import type { UserSession } from './UserSession';

// However busy the store, screens that read from the server refetch this often.
const REFETCH_EVERY_MS = 750;

export interface WorkspaceStatus {
  /** Whether the saved copy and outbox have been read. */
  opened: boolean;
  /** Whether the location has ever been downloaded to this device. */
  downloaded: boolean;
  live: boolean;
  /** Whether it has caught up with the server since it was opened. */
  caughtUp?: boolean;
  error?: ApiFailure;
}

type Events = Map<string, { kind: ChangeKind; record: ChangedRecord }>;

const toChanges = (events: Events): Partial<Changes> =>
  Object.fromEntries(
    Array.from(
      groupBy(events.values(), ({ kind }) => kind),
      ([kind, group]) => [kind, group.map(({ record }) => record)],
    ),
  );

/** The active location: its copy, kept current, with the outbox laid over it. */
export class Workspace {
  status: WorkspaceStatus = { opened: false, downloaded: false, live: false };
  readonly statusChanged = new Signal();
  private readonly eventsByVersion = new Map<number, Events>();
  private readonly refetchTimer: Timer;
  private channel?: Channel;
  private liftOverlay?: () => void;
  private closed = false;

  constructor(
    private readonly device: Device,
    private readonly session: UserSession,
    readonly copy: DeviceCopy,
  ) {
    this.refetchTimer = new Timer(device.platform);
    copy.advanced.subscribe(() => {
      if (this.refetchTimer.isSet) return;
      this.refetchTimer.set(
        () => device.store.dispatch(answersOutdated()),
        REFETCH_EVERY_MS,
      );
    });
  }

  /** May be called again after it has failed. */
  async open() {
    const { device, session, copy } = this;
    this.update({ error: undefined });
    const [{ error }] = await Promise.all([
      toResult(session.outbox.reload()),
      copy.load(),
    ]);
    if (this.closed || this.status.opened) return;
    if (error) return this.update({ error });

    this.liftOverlay = layOver(copy, session.outbox);
    this.update({ opened: true, downloaded: copy.version !== null });
    this.channel = device.platform.openChannel(
      {
        serverUrl: device.serverUrl,
        token: session.token,
        locationId: copy.locationId,
      },
      this.listener,
    );
    await this.sync();
  }

  readonly sync = async (): Promise<Result<void>> => {
    const result = await toResult(this.copy.catchUp());
    if (result.error) {
      this.update({ error: result.error });
    } else {
      const { store, clock } = this.device;
      store.dispatch(
        locationSynced({ locationId: this.copy.locationId, at: clock.now() }),
      );
      this.update({ error: undefined, downloaded: true, caughtUp: true });
    }
    return result;
  };

  rejoin() {
    this.channel?.rejoin();
  }

  close() {
    this.closed = true;
    this.channel?.close();
    this.liftOverlay?.();
    this.refetchTimer.clear();
    return this.copy.close();
  }

  private readonly listener: ChannelListener = {
    joined: () => {
      this.update({ live: true });
      void this.sync();
      void this.session.refreshAccount();
    },
    dropped: () => {
      if (!this.status.live) return;
      this.device.log.scoped('connection').warning('Live updates stopped');
      this.eventsByVersion.clear();
      this.update({ live: false });
      this.device.reachability.observe(false);
    },
    accessChanged: () => void this.session.refreshAccount(),
    record: (kind, record, version) => {
      const events: Events = this.eventsByVersion.get(version) ?? new Map();
      events.set(kind + record.id, { kind, record });
      this.eventsByVersion.set(version, events);
    },
    // Events are only a shortcut: after any gap or loss the copy asks the server.
    advanced: ({ version, records }) => {
      const events: Events = this.eventsByVersion.get(version) ?? new Map();
      if (events.size === records)
        this.copy.applyNext(version, toChanges(events));
      if (!this.copy.has(version)) void this.sync();
      for (const held of this.eventsByVersion.keys()) {
        if (held <= version) this.eventsByVersion.delete(held);
      }
    },
  };

  private update(change: Partial<WorkspaceStatus>) {
    this.status = { ...this.status, ...change };
    this.statusChanged.emit();
  }
}
