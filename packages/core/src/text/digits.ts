// Each Indian script fills a block of 128 code points and keeps its ten digits at 0x66 to 0x6F.
const INDIAN_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;

/** Rewrites digits typed in an Indian script as 0–9. */
export function latinDigits(text: string): string {
  return text.replace(INDIAN_DIGIT, (digit) => String((digit.charCodeAt(0) % 0x80) - 0x66));
}
