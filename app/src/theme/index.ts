export * from './colors';
export * from './metrics';
export * from './paint';
export * from './SchemeProvider';
export * from './typography';
