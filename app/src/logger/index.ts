export * from './Log';
