export * from './api';
export * from './formats';
