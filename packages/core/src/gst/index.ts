export * from './gstin';
export * from './rates';
export * from './split';
export * from './states';
export * from './units';
