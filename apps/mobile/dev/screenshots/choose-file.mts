import type { Tour } from './tour.mts';

/** Taps a button that asks for a file, and hands it these lines. */
export async function chooseFile(
  { page, tap }: Tour,
  button: string,
  name: string,
  lines: string[],
) {
  const chooser = page.waitForEvent('filechooser');
  await tap(button);
  await (
    await chooser
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
  await page.getByText(name).waitFor({ timeout: 120_000 });
}
