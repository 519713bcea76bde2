const LOCK = 'pakki-bahi-books';

/**
 * Only one window can have the database files open. This resolves once they are this window's,
 * for as long as it lives, and calls `onWaiting` if another window has them first.
 */
export async function becomeOnlyWindow(onWaiting: () => void): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  if (held.some((lock) => lock.name === LOCK)) onWaiting();

  await new Promise<void>((resolve) => {
    void navigator.locks.request(LOCK, () => {
      resolve();
      // A lock is held until this promise settles, and it never does.
      return new Promise(() => undefined);
    });
  });
}
