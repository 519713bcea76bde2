export * from './digits';
export * from './phone';
export * from './search-key';
export * from './labels';
