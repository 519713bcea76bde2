export * from './business';
export * from './overview';
