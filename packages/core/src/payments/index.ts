export * from './keypad';
export * from './khata-entry-form';
export * from './khata-line-form';
export * from './open-debts';
export * from './payment-form';
export * from './plan';
export * from './receipt';
export * from './wording';
