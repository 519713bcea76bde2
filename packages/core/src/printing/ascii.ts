/** Whether text is all English letters, digits, spaces and plain punctuation. */
export function isAscii(text: string): boolean {
  return /^[ -~]*$/.test(text);
}
