import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { textsOf } from '../test/texts';

const ROOT = path.join(import.meta.dirname, '../../..');
const SOURCE_FOLDERS = [
  'apps/desktop/src',
  'apps/mobile/src',
  'apps/server/src',
  'packages/core/src',
  'packages/i18n/src',
];

const sourceFiles = SOURCE_FOLDERS.flatMap((folder) =>
  readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((file) => /\.tsx?$/.test(file) && !file.includes('.test.'))
    .map((file) => path.join(folder, file)),
);

const source = [...sourceFiles, 'apps/mobile/app.config.ts']
  .map((file) => readFileSync(path.join(ROOT, file), 'utf8'))
  .join('\n');

const quotedNames = new Set(source.match(/(?<=['"])\w+(\.\w+)+(?=['"])/g));

const keys = [
  ...new Set(Object.keys(await textsOf('en')).map((key) => key.replace(/_(one|other)$/, ''))),
];

/** A key built as `common.kinds.${kind}` stands for every key of that shape. */
const keyShapes = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
  ([, template]) =>
    new RegExp(
      `^${template
        .split(/\$\{.*?\}/)
        .map((part) => part.replace(/\W/g, '\\$&'))
        .join('\\w+')}$`,
    ),
);

function isUsed(key) {
  const problemCode = key.replace('.problems.', '.');
  return [key, problemCode].some(
    (name) => quotedNames.has(name) || keyShapes.some((shape) => shape.test(name)),
  );
}

test('every text is used', () => {
  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});

// The type checker finds any other key that is missing.
test('every problem that the code can raise has its text', () => {
  const codes = [...source.matchAll(/(?:Problem\(|error: |addIssue\()\s*'(\w+\.\w+)'/g)].map(
    ([, code]) => code,
  );

  expect(codes.filter((code) => !keys.includes(code.replace('.', '.problems.')))).toEqual([]);
});
