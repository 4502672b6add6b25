export * from './client';
export * from './errors';
export * from './protocol';
export { STAND_IN_REASONS } from './stand-in/answers';
export * from './stand-in/registry';
export * from './stand-in/server';
