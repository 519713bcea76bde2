// Checks the GSTR-1 of random books against GSTN's "GSTR-1 save" JSON schema, version 4.1.
// npx tsx .ci/check-gstr1.ts SCHEMA_FILE

import { checkAgainstSchema } from '@bahi/core/test/gstr1-schema';

void checkAgainstSchema(process.argv[2]).then((files) => {
  console.log(`${files} GSTR-1 files match the schema.`);
});
