export * from './adjustment';
export * from './api';
export * from './comparison';
export * from './reasons';
export * from './settling';
export * from './standInModes';
export * from './units';
