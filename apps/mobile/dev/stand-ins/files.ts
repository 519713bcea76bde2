import { whatsAppLink } from '@bahi/core/text';

import { showHandedOver } from './outbox';

import type { FileServices } from '@/services/files/types';

export function chooseBrowserFile(accept = ''): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const fileStandIns: FileServices = {
  files: {
    async pick() {
      const file = await chooseBrowserFile();
      return (
        file && {
          name: file.name,
          size: file.size,
          read: async () => new Uint8Array(await file.arrayBuffer()),
        }
      );
    },
    async write(name, mimeType, content) {
      const blob = new Blob([content.slice()], { type: mimeType });
      return { name, mimeType, uri: URL.createObjectURL(blob) };
    },
  },
  sharing: {
    shareFile: async (file) => showHandedOver(`Shared ${file.name}`, file.uri),
    sendMessage: async ({ phone, text }) =>
      showHandedOver(`WhatsApp ${phone}\n${text}`, whatsAppLink(phone, text)),
  },
};
