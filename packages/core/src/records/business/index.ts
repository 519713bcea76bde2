import { recordRules } from '../rules';
import { businessSchema } from './business';
import { filingSchema } from './filing';
import { printSetupSchema } from './print-setup';

export * from './business';
export * from './filing';
export * from './print-setup';

export const BUSINESS_RECORDS = {
  business: recordRules({ schema: businessSchema, permanent: true }),
  printSetup: recordRules({ schema: printSetupSchema, permanent: true }),
  filing: recordRules({ schema: filingSchema }),
};
