export * from './api';
export * from './formats';
export * from './insights';
