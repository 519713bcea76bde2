import { readFileSync } from 'node:fs';

import { allGoods } from '@bahi/core/catalogues';

// Checks each catalogue item's HSN or SAC code against a list of the valid codes, one on a line.

const listPath = process.argv[2];
if (!listPath) {
  console.error('Usage: tsx .ci/check-catalogues.ts <file of HSN codes>');
  process.exit(2);
}

const validCodes = new Set(readFileSync(listPath, 'utf8').trim().split(/\s+/));
const codes = new Map(allGoods().map((good) => [good.id, good.details.hsn]));
const unknown = [...codes].filter(([, code]) => !validCodes.has(code ?? ''));

for (const [id, code] of unknown) console.error(`${id}: ${code} is not a valid code`);
console.log(`${codes.size - unknown.length} of ${codes.size} catalogue items have a valid code`);
process.exitCode = unknown.length > 0 ? 1 : 0;
