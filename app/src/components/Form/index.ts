export * from './fields';
export * from './Form';
