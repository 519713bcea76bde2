export * from './languages';
export * from './months';
export * from './problems';
export * from './setup';
export * from './text';
export * from './records';
