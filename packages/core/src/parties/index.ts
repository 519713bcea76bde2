export * from './book';
export * from './entries';
export * from './khata';
export * from './list';
export * from './over-refunded';
export * from './party-form';
export * from './reminders';
export * from './statement';
