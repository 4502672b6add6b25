import { type DefaultEventsMap, Server } from 'socket.io';

import {
  CHANGE_EVENTS,
  CHANGE_KINDS,
  type Changes,
  type ClientEvents,
} from '@dispensary/domain';

import type { Actor } from '../auth/actor';

/** Past this many records, devices fetch a change in one request. */
const MAX_EVENTS = 200;

export const channels = {
  location: (id: string) => `location:${id}`,
  organization: (id: string) => `organization:${id}`,
  user: (id: string) => `user:${id}`,
  session: (id: string) => `session:${id}`,
};

function eventsOf(changes: Partial<Changes>[]) {
  return CHANGE_KINDS.map(kind => {
    // A record changed twice in one transaction is sent once, as it ended.
    const byId = new Map<string, object>();
    for (const change of changes)
      for (const record of change[kind] ?? []) byId.set(record.id, record);
    return { name: CHANGE_EVENTS[kind], byId };
  });
}

/** What the server tells devices. */
export function createLive() {
  const io = new Server<
    ClientEvents,
    DefaultEventsMap,
    DefaultEventsMap,
    { actor: Actor }
  >({
    serveClient: false,
    maxHttpBufferSize: 10_000,
  });

  return {
    io,
    announce(locationId: string, version: number, changes: Partial<Changes>[]) {
      const channel = io.to(channels.location(locationId));
      const events = eventsOf(changes);
      const records = events.reduce((sum, { byId }) => sum + byId.size, 0);
      if (records <= MAX_EVENTS)
        for (const { name, byId } of events)
          for (const record of byId.values())
            channel.emit(name, record, version);
      channel.emit('location.advanced', { locationId, version, records });
    },
    organizationChanged(orgId: string) {
      io.to(channels.organization(orgId)).emit('account.updated');
    },
    /** Closes the user's channels; their devices must join again under the new access. */
    accessChanged(userId: string) {
      io.in(channels.user(userId)).disconnectSockets(true);
    },
    endSession(sessionId: string) {
      io.in(channels.session(sessionId)).disconnectSockets(true);
    },
  };
}

export type Live = ReturnType<typeof createLive>;
