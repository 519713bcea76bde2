import { ownDate, recordRules } from '../rules';
import { statementLineSchema } from './statement-line';

export * from './statement-line';

export const STATEMENT_RECORDS = {
  statementLine: recordRules({ schema: statementLineSchema, dateOf: ownDate, permanent: true }),
};
