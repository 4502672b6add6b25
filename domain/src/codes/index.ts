export * from './clean';
export * from './gtin';
export * from './match';
export * from './retailId';
export * from './stockIndex';
