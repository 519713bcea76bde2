import { chooseBrowserFile } from './files';

import type { AccountServices } from '@/services/account/types';

async function pickPicture(): Promise<string | null> {
  const file = await chooseBrowserFile('image/*');
  if (!file) return null;

  const picture = await createImageBitmap(file, { resizeWidth: 320 });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: picture.width,
    height: picture.height,
  });
  canvas.getContext('2d')?.drawImage(picture, 0, 0);
  return canvas.toDataURL();
}

export const accountStandIns: AccountServices = {
  preferredLanguages: () => [...navigator.languages],
  pickPicture,
  biometrics: {
    isAvailable: async () => true,
    verify: async ({ prompt }) => window.confirm(prompt),
  },
  hideInTaskSwitcher: async (hidden) => console.info(`Hidden in the task switcher: ${hidden}`),
  openSystemSettings: async () => console.info("The phone's settings would open"),
  uptime: () => performance.now(),
  randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
};
