import { readFileSync } from 'node:fs';

import { textFile } from './files';
import { readStatement } from '../src/importing';

export const FIXTURES = new URL('../src/importing/statement/fixtures/', import.meta.url);

export const sample = (name) => readFileSync(new URL(name, FIXTURES));
export const read = (...lines) => readStatement(textFile(...lines));
export const amountsOf = ({ lines }) => lines.map((line) => line.amount);
export const datesOf = ({ lines }) => lines.map((line) => line.date);
export const faultsOf = ({ unreadable }) => unreadable.map(({ row, reason }) => [row, reason]);
