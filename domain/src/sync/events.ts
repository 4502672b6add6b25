import type { ChangeKind } from './records';

/** The event that carries one changed record of each kind. */
export const CHANGE_EVENTS = {
  rooms: 'room.updated',
  packages: 'package.updated',
  departures: 'package.departed',
  audits: 'audit.updated',
  counts: 'count.added',
  stockChanges: 'stock.changed',
  discrepancies: 'discrepancy.updated',
  transfers: 'transfer.updated',
  roomMoves: 'room.moved',
} as const satisfies Record<ChangeKind, string>;

export const CHANGE_KINDS = Object.keys(CHANGE_EVENTS) as ChangeKind[];

/** Ends the events of one transaction. A location's versions rise by one, in commit order. */
export interface LocationAdvanced {
  locationId: string;
  version: number;
  /** How many records changed. Whoever has received fewer fetches them from /sync. */
  records: number;
}

export type JoinResult =
  { ok: true } | { ok: false; code: string; message: string };

export interface ClientEvents {
  /** Follows one location, leaving any other. */
  join: (locationId: string, reply: (result: JoinResult) => void) => void;
}
