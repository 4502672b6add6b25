import type { Edit } from '../copy/Table';
import type { LayeredTables, RowOf, TableName } from '../copy/tables';
import type { Call } from '../server/http';

/** Lays one edit over the tables, and returns the function that lifts it. */
export type Patch = (tables: LayeredTables) => () => void;

/** `edit` runs again whenever the server's record changes beneath it. */
export const patch =
  <Name extends TableName>(
    name: Name,
    id: string,
    edit: Edit<RowOf<Name>>,
  ): Patch =>
  tables =>
    tables[name].overlay(id, edit);

/** Something that can be done offline. The server must treat a repeat as harmless. */
export interface Operation<Payload = unknown> {
  /** Stored on devices beside the payload, so neither may change meaning. */
  kind: string;
  /** The id of what it is about, such as an audit. */
  subject(payload: Payload): string;
  describe(payload: Payload): string;
  /** How the device copy looks until the server has it. */
  overlay(payload: Payload): Patch[];
  /** How many neighbours of one kind and subject may share a request. */
  batchSize?: number;
  /** What to send when a person retries it after a refusal. */
  retried?(payload: Payload): Payload;
  send(call: Call, payloads: [Payload, ...Payload[]]): Promise<unknown>;
}

export const defineOperation = <Payload>(operation: Operation<Payload>) =>
  operation;
