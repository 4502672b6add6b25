export * from './client';
export * from './errors';
export * from './protocol';
export * from './stand-in/registry';
export * from './stand-in/server';
