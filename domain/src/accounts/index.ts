export * from './accessChanges';
export * from './api';
export * from './oneTimeCode';
export * from './records';
