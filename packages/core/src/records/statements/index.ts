import { ownDate, recordRules } from '../rules';
import { statementLayoutSchema } from './statement-layout';
import { statementLineSchema } from './statement-line';

export * from './statement-layout';
export * from './statement-line';

export const STATEMENT_RECORDS = {
  statementLine: recordRules({ schema: statementLineSchema, dateOf: ownDate, permanent: true }),
  statementLayout: recordRules({ schema: statementLayoutSchema, permanent: true }),
};
