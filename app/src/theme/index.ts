export * from './colors';
export * from './metrics';
export * from './SchemeProvider';
export * from './typography';
