export * from './business';
export * from './overview';
export * from './form';
export * from './sign-in-form';
