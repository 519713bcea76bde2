import { z } from 'zod';

import { ownDate, recordRules } from '../rules';
import { documentSchema } from './document';
import { postDocument } from './document-posting';
import { scheduleSchema } from './schedule';

export * from './document';
export * from './document-posting';
export * from './kinds';
export * from './number';
export * from './schedule';

/** Compiled on first use, except in an app that forbids generated code. */
const compiledDocumentSchema = z.lazy(() =>
  z.config().jitless ? documentSchema : z.compile(documentSchema),
);

export const DOCUMENT_RECORDS = {
  document: recordRules({ schema: compiledDocumentSchema, dateOf: ownDate, post: postDocument }),
  schedule: recordRules({ schema: scheduleSchema }),
};
