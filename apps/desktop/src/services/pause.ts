/** Long work runs on the thread that draws, so it must step aside now and then. */
export function letPageDraw(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
