import { type DefaultEventsMap, Server } from 'socket.io';

import {
  CHANGE_EVENTS,
  CHANGE_KINDS,
  type Changes,
  type ClientEvents,
} from '@dispensary/domain';

import type { Actor } from '../auth/actor';
import { type Announcement, inVersionOrder } from './inVersionOrder';

/** Past this many records, devices fetch a change in one request. */
const MAX_EVENTS = 200;

/** A message to the other processes costs a round trip to the database, so transactions share one. */
const GATHER_MS = 20;

export const channels = {
  location: (id: string) => `location:${id}`,
  organization: (id: string) => `organization:${id}`,
  user: (id: string) => `user:${id}`,
  session: (id: string) => `session:${id}`,
};

function announcementOf(
  locationId: string,
  version: number,
  changes: Partial<Changes>[],
): Announcement {
  const kinds = CHANGE_KINDS.map(kind => {
    // A record changed twice in one transaction is sent once, as it ended.
    const byId = new Map<string, object>();
    for (const change of changes)
      for (const record of change[kind] ?? []) byId.set(record.id, record);
    return { name: CHANGE_EVENTS[kind], byId };
  });
  const records = kinds.reduce((sum, { byId }) => sum + byId.size, 0);
  return {
    advance: { locationId, version, records },
    events: (records > MAX_EVENTS ? [] : kinds).flatMap(({ name, byId }) =>
      Array.from(byId.values(), (record): [string, object] => [name, record]),
    ),
  };
}

/** What the server tells devices. */
export function createLive({ isShared }: { isShared: boolean }) {
  const io = new Server<
    ClientEvents,
    DefaultEventsMap,
    { announce: (announcements: Announcement[]) => void },
    { actor: Actor }
  >({
    serveClient: false,
    maxHttpBufferSize: 10_000,
  });

  const tellOwnDevices = inVersionOrder(({ advance, events }) => {
    const channel = io.local.to(channels.location(advance.locationId));
    for (const [name, record] of events)
      channel.emit(name, record, advance.version);
    channel.emit('location.advanced', advance);
  });
  io.on('announce', announcements => announcements.forEach(tellOwnDevices));

  const gathered: Announcement[] = [];
  function tellOtherProcesses() {
    if (gathered.length > 0) io.serverSideEmit('announce', gathered.splice(0));
  }

  function disconnect(channel: string) {
    // Our own devices would otherwise hear events until the other processes are told.
    io.local.in(channel).disconnectSockets(true);
    io.in(channel).disconnectSockets(true);
  }

  return {
    io,
    tellOtherProcesses,
    announce(locationId: string, version: number, changes: Partial<Changes>[]) {
      const announcement = announcementOf(locationId, version, changes);
      tellOwnDevices(announcement);
      if (isShared && gathered.push(announcement) === 1)
        setTimeout(tellOtherProcesses, GATHER_MS);
    },
    organizationChanged(orgId: string) {
      io.to(channels.organization(orgId)).emit('account.updated');
    },
    /** Closes the user's channels; their devices must join again under the new access. */
    accessChanged: (userId: string) => disconnect(channels.user(userId)),
    endSession: (sessionId: string) => disconnect(channels.session(sessionId)),
  };
}

export type Live = ReturnType<typeof createLive>;
