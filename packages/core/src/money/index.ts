export * from './arithmetic';
export * from './format';
export * from './parse';
export * from './typed';
export * from './units';
