export * from './ports';
export * from './status';
