export * from './account-book';
export * from './accounts';
export * from './day-close';
export * from './entry-forms';
export * from './gst-form';
export * from './set-off';
