export * from './colors';
export * from './palette';
