export * from './offer';
export * from './shops';
