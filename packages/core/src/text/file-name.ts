/** Indian letters take three bytes each, and a file name has 255. */
const LONGEST_NAME = 70;

/** Users' text as a file name. Only Latin and Indian letters and digits are kept. */
export function safeFileName(text: string, extension: string): string {
  const words = text.match(/[A-Za-z0-9\u0900-\u0d7f]+/g) ?? ['file'];
  return `${words.join('-').slice(0, LONGEST_NAME)}.${extension}`;
}
