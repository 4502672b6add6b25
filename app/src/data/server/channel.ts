import { io } from 'socket.io-client';

import {
  CHANGE_EVENTS,
  CHANGE_KINDS,
  type ChangeKind,
  type Changes,
  type JoinResult,
  type LocationAdvanced,
} from '@dispensary/domain';

export type ChangedRecord = Changes[ChangeKind][number];

export interface ChannelListener {
  joined(): void;
  /** The connection dropped. The channel reconnects by itself. */
  dropped(): void;
  /** The server closed or refused the channel, or says that the account changed. */
  accessChanged(): void;
  record(kind: ChangeKind, record: ChangedRecord, version: number): void;
  advanced(advance: LocationAdvanced): void;
}

export interface Channel {
  /** After a failure, tries again without waiting for the backoff. */
  rejoin(): void;
  close(): void;
}

export type OpenChannel = (
  target: { serverUrl: string; token: string; locationId: string },
  listener: ChannelListener,
) => Channel;

/** Follows one location's events. */
export const openSocketChannel: OpenChannel = (target, listener) => {
  const socket = io(target.serverUrl, {
    auth: { token: target.token },
    forceNew: true,
    // Long polling would need sticky sessions behind several server processes.
    transports: ['websocket'],
    reconnectionDelayMax: 10_000,
  });
  let failed = false;

  const join = () =>
    socket.emit('join', target.locationId, (result: JoinResult) => {
      failed = !result.ok;
      if (result.ok) listener.joined();
      else listener.accessChanged();
    });

  const onLost = () => {
    failed = true;
    listener.dropped();
    if (!socket.active) listener.accessChanged();
  };

  socket.on('connect', join);
  socket.on('disconnect', reason => {
    onLost();
    // The server does this when access changes, to have it checked afresh.
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('connect_error', onLost);
  socket.on('account.updated', listener.accessChanged);
  socket.on('location.advanced', listener.advanced);
  for (const kind of CHANGE_KINDS) {
    socket.on(CHANGE_EVENTS[kind], (record: ChangedRecord, version: number) =>
      listener.record(kind, record, version),
    );
  }

  return {
    rejoin() {
      if (!failed) return;
      failed = false;
      if (socket.connected) join();
      else socket.disconnect().connect();
    },
    close() {
      socket.off();
      socket.disconnect();
    },
  };
};
