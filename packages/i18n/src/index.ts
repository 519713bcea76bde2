export * from './languages';
export * from './months';
export * from './names';
export * from './problems';
export * from './questions';
export * from './records';
export * from './setup';
export * from './text';
