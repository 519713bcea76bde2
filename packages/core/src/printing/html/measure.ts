import { sumOf } from '../../money';

// Pages are split before any browser sees them, so sizes are estimated, in ems. The estimates err
// on the large side: that costs a little blank paper, where the other error costs a stray page.

export const LINE_HEIGHT = 1.4;

const LETTER_WIDTHS: [letters: RegExp, width: number][] = [
  [/[ .,:;'|!ijl]/, 0.27],
  [/[()/frtI-]/, 0.4],
  [/[mwMW@%]/, 0.98],
  [/[aceksvxyz]/, 0.54],
  [/[a-z0-9₹]/, 0.6],
  [/[!-~]/, 0.76],
  // Tamil and Malayalam's double vowel signs, their other letters, then the other Indian scripts.
  [/[\u0bc8-\u0bcc]|[\u0d48-\u0d4c]/, 1.6],
  [/[\u0b80-\u0bff\u0d00-\u0d7f]/, 0.88],
  [/[\u0900-\u0cff]/, 0.66],
];
const WIDEST_LETTER = 1.3;

const knownWidths = new Map<string, number>();

function letterWidth(letter: string): number {
  let width = knownWidths.get(letter);
  if (width === undefined) {
    width = LETTER_WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? WIDEST_LETTER;
    knownWidths.set(letter, width);
  }
  return width;
}

export function textWidth(text: string): number {
  return sumOf([...text], letterWidth);
}

function countLines(paragraph: string, width: number): number {
  let lines = 1;
  let used = 0;
  for (const word of paragraph.split(' ')) {
    const wordWidth = textWidth(word);
    if (used > 0 && used + wordWidth > width) {
      lines += 1;
      used = 0;
    }
    lines += Math.floor(wordWidth / width);
    used += (wordWidth % width) + letterWidth(' ');
  }
  return lines;
}

/** The height of text wrapped to a width, when its letters are `scale` ems in size. */
export function textHeight(text: string, width: number, scale = 1): number {
  if (text === '') return 0;
  const lines = sumOf(text.split('\n'), (paragraph) => countLines(paragraph, width / scale));
  return lines * scale * LINE_HEIGHT;
}
