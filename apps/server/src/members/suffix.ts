const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Counts as spreadsheet columns do: 0 is A, 25 is Z and 26 is AA. */
function suffixAt(index: number): string {
  const before = Math.floor(index / LETTERS.length);
  return (before > 0 ? suffixAt(before - 1) : '') + LETTERS.charAt(index % LETTERS.length);
}

/** The suffix that the device already prints if that is free, or else the first that is. */
export function chooseSuffix(taken: ReadonlySet<string>, wanted: string | null): string {
  if (wanted !== null && !taken.has(wanted)) return wanted;
  let index = 0;
  while (taken.has(suffixAt(index))) index += 1;
  return suffixAt(index);
}
