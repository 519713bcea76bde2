import { ownDate, recordRules } from '../rules';
import { documentSchema } from './document';
import { postDocument } from './document-posting';
import { scheduleSchema } from './schedule';

export * from './document';
export * from './document-posting';
export * from './kinds';
export * from './number';
export * from './schedule';

export const DOCUMENT_RECORDS = {
  document: recordRules({ schema: documentSchema, dateOf: ownDate, post: postDocument }),
  schedule: recordRules({ schema: scheduleSchema }),
};
