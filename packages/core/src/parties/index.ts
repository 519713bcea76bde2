export * from './list';
export * from './party-form';
