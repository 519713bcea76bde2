export * from './html';
export * from './names';
export * from './table';
