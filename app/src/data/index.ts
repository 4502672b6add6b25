export type { Change, Table } from './copy/Table';
export type { RowOf, TableName } from './copy/tables';
export * from './hooks/outbox';
export * from './hooks/records';
export * from './hooks/session';
export * from './hooks/useApiMutation';
export * from './hooks/useApiQuery';
export { type ApiFailure, type Result, unwrap } from './server/ApiFailure';
export type { ArgsOf, DownloadedFile } from './server/http';
