export * from './chrome';
export * from './Screen';
