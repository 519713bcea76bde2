export * from './bill';
export * from './issue';
export * from './numbering';
export * from './pricing';
