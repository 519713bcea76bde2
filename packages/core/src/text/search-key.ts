import Sanscript from '@indic-transliteration/sanscript';

import { latinDigits } from './digits';

const SCRIPTS: [name: string, letters: RegExp][] = [
  ['devanagari', /[\u0900-\u097f]+/g],
  ['bengali', /[\u0980-\u09ff]+/g],
  ['gurmukhi', /[\u0a00-\u0a7f]+/g],
  ['gujarati', /[\u0a80-\u0aff]+/g],
  ['oriya', /[\u0b00-\u0b7f]+/g],
  ['tamil', /[\u0b80-\u0bff]+/g],
  ['telugu', /[\u0c00-\u0c7f]+/g],
  ['kannada', /[\u0c80-\u0cff]+/g],
  ['malayalam', /[\u0d00-\u0d7f]+/g],
];

function toLatin(text: string): string {
  let latin = text;
  for (const [script, letters] of SCRIPTS) {
    latin = latin.replace(letters, (word) => Sanscript.t(word, script, 'iast'));
  }
  return latin;
}

/** A plain Latin spelling under which a name is found, whichever script it is typed in. */
export function searchKey(text: string): string {
  return toLatin(latinDigits(text))
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/([cs])h/g, '$1')
    .trim();
}

/** The words of what was typed into a search box. A name matches when its key holds them all. */
export function searchWords(query: string): string[] {
  return searchKey(query).split(' ').filter(Boolean);
}
