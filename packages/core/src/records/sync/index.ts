import { ownDate, recordRules } from '../rules';
import { acceptanceSchema } from './acceptance';
import { clashSchema } from './clash';
import { outlineSchema, postOutline } from './outline';

export * from './biller';
export * from './clash';
export * from './confirmed-number';
export * from './outline';

export const SYNC_RECORDS = {
  acceptance: recordRules({ schema: acceptanceSchema, permanent: true }),
  clash: recordRules({ schema: clashSchema }),
  outline: recordRules({ schema: outlineSchema, dateOf: ownDate, post: postOutline }),
};
