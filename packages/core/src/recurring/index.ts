export * from './drafts';
export * from './schedules';
