import { randomBytes } from 'node:crypto';

export const ONE_PIXEL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export function fakeAccountServices() {
  /** What a test can set or look at. */
  const handset = {
    languages: ['en-IN'],
    fingerMatches: true,
    hiddenInTaskSwitcher: false,
    uptime: 0,
  };
  return {
    handset,
    preferredLanguages: () => handset.languages,
    pickPicture: async () => ONE_PIXEL,
    biometrics: { isAvailable: async () => true, verify: async () => handset.fingerMatches },
    hideInTaskSwitcher: async (hidden) => {
      handset.hiddenInTaskSwitcher = hidden;
    },
    openSystemSettings: jest.fn(async () => undefined),
    uptime: () => handset.uptime,
    randomBytes,
  };
}
