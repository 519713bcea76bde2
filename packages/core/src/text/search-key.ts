import Sanscript from '@indic-transliteration/sanscript';

import { latinDigits } from './digits';

const INDIAN_LETTER = /[\u0900-\u0d7f]/;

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

/** Assamese, Bengali and Malayalam letters that the library lacks, as the older ones it knows. */
const OLDER_LETTERS: Record<string, string> = {
  ৰ: 'র',
  ৱ: 'ব',
  ৎ: 'ত্',
  ൺ: 'ണ്',
  ൻ: 'ന്',
  ർ: 'ര്',
  ൽ: 'ല്',
  ൾ: 'ള്',
};

/** Nukta dots, Gurmukhi's doubling mark and joiners, which no Latin spelling shows. */
const SILENT_MARKS = /\u093c|\u09bc|\u0a3c|\u0abc|\u0b3c|\u0cbc|\u0a71|\u200c|\u200d/g;

/** Any Indian words in ISO 15919, where `a` is the built-in vowel and `ā` the written one. */
function romanised(text: string): string {
  let result = latinDigits(text)
    .normalize()
    .replace(SILENT_MARKS, '')
    .replace(/[ৰৱৎൺ-ൾ]/g, (letter) => OLDER_LETTERS[letter] ?? letter);
  for (const [script, letters] of SCRIPTS) {
    // The built-in vowel at a word's end is seldom spoken: रमेश is "ramesh".
    result = result.replace(letters, (word) =>
      Sanscript.t(word, script, 'iso').replace(/(.)a$/, '$1'),
    );
  }
  return result;
}

/**
 * Levels the spellings that people mix: "ch" and "c", "aa" and "a", "w" and "v". Each rule looks
 * only backwards, so a name that is half typed still matches.
 */
function levelled(latin: string): string {
  return latin
    .toLowerCase()
    .replace(/r\u0325/g, 'ri')
    .replace(/(ṁ|m\u0310)(?![pb\s]|$)/g, 'n')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/w/g, 'v')
    .replace(/z/g, 'j')
    .replace(/([bcdgjkpst])h+/g, '$1')
    .replace(/([a-z])\1+/g, '$1')
    .trim();
}

/** Tamil has one letter for each of these pairs of sounds. The library writes the first. */
const TAMIL_SOUNDS: Record<string, string> = { gh: 'k', jh: 's', ḍh: 't', dh: 't', bh: 'p' };

function unvoiced(sound: string): string {
  return TAMIL_SOUNDS[sound] ?? sound;
}

/** The other ways in which an Indian word gets written in Latin letters. */
const RESPELLINGS: ((word: string) => string)[] = [
  (word) =>
    word
      .replace(/ī(?!$)/g, 'ee')
      .replace(/ū/g, 'oo')
      .replace(/ph/g, 'f'), // cheeni, doodh
  (word) => word.replace(/([aāeēiīoōuū][^aāeēiīoōuū]h?)a(?=[^aāeēiīoōuū]h?[āeēiīoōuū])/g, '$1'), // kamla
  (word) => word.replace(/^[gjḍdb]h|([gjḍdb]h)\1|jh/g, (sounds) => unvoiced(sounds.slice(0, 2))), // paal, arisi
  (word) => word.replace(/^v/, 'b'), // biswas
];

/** A plain Latin spelling of what was typed, in whichever script. */
export function searchKey(text: string): string {
  return levelled(INDIAN_LETTER.test(text) ? romanised(text) : text);
}

/** All the spellings under which a name is found, with spaces between them. */
export function nameSpellings(name: string): string {
  if (!INDIAN_LETTER.test(name)) return levelled(name);

  // A spoken final vowel is put back, so that "krishna" finds कृष्ण as "krishn" does.
  let spellings = [romanised(name).replace(/([^\saāeēiīoōuūṁ])(?=\s|$)/g, '$1a')];
  for (const respell of RESPELLINGS) {
    spellings = spellings.flatMap((spelling) => [spelling, spelling.replace(/\S+/g, respell)]);
  }
  return [...new Set(spellings.map(levelled))].join(' ');
}

/** The words of what was typed into a search box. A name matches when its spellings hold them all. */
export function searchWords(query: string): string[] {
  return searchKey(query).split(' ').filter(Boolean);
}
