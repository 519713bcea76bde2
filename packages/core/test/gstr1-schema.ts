import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import Ajv from 'ajv-draft-04';
import fc from 'fast-check';

import { anyTrade, booksAfter, RETURN_PERIODS } from './random-books';
import { uploadFor } from './reports';
import { Problem } from '../src/problems';

const SHOPS = 60;
const SECTIONS = ['b2b', 'b2cl', 'b2cs', 'cdnr', 'cdnur', 'nil', 'hsn', 'doc_issue'];

function noFile(error: unknown): null {
  if (error instanceof Problem && error.code === 'reports.nothingToFile') return null;
  throw error;
}

/** Throws unless the GSTR-1 of random books matches the schema. Tells how many files it tried. */
export async function checkAgainstSchema(schemaFile: string | undefined): Promise<number> {
  assert(schemaFile, 'Give the path of the schema.');
  // Binary fractions are not exact multiples of 0.01, so that test needs a tolerance.
  const ajv = new Ajv({ strict: false, unicodeRegExp: false, multipleOfPrecision: 4 });
  const isValid = ajv.compile(JSON.parse(readFileSync(schemaFile, 'utf8')));

  const uploads: object[] = [];
  for (const steps of fc.sample(anyTrade, {
    seed: Number(process.env.SEED ?? 2027),
    numRuns: SHOPS,
  })) {
    const books = await booksAfter(steps);
    for (const period of RETURN_PERIODS) {
      const upload = await uploadFor(books, period).catch(noFile);
      if (upload) uploads.push(upload);
    }
  }

  for (const upload of uploads) {
    assert(isValid(upload), `${ajv.errorsText(isValid.errors)}\n${JSON.stringify(upload)}`);
  }
  const untried = SECTIONS.filter((section) => !uploads.some((upload) => section in upload));
  assert.deepEqual(untried, [], 'The random books must reach every section.');
  return uploads.length;
}
