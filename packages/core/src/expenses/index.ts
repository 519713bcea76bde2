export * from './categories';
export * from './expense-form';
export * from './month';
