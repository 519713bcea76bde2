export function pause(milliseconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

/** Long work runs on the thread that draws, so it must step aside now and then. */
export function letScreenDraw(): Promise<void> {
  return pause(0);
}
