export * from './api';
export type { BookPackage } from './catalogPlan';
export * from './checkpoint';
export * from './columns';
export * from './limits';
export * from './plan';
export * from './records';
export {
  inRowOrder,
  mergeRoomRows,
  problemWith,
  type StockRow,
} from './stockRows';
export * from './units';
