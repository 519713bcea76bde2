import { whatsAppLink } from '@bahi/core/text';

/** Saves a file to the person's downloads. The name must have been through `safeFileName`. */
export function download(name: string, mimeType: string, content: Uint8Array | string): void {
  const href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

const FRAME_ID = 'print-frame';

/** Opens the system's print dialog, which can also save a PDF, on a whole HTML document. */
export function printHtml(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    srcdoc: html,
    hidden: true,
  });
  frame.sandbox.add('allow-same-origin', 'allow-modals');

  return new Promise((resolve) => {
    frame.onload = () => resolve(frame.contentWindow?.print());
    document.body.append(frame);
  });
}

/** Opens WhatsApp on this computer, or its website, with the message typed in. */
export function sendMessage({ phone, text }: { phone: string; text: string }): void {
  window.open(whatsAppLink(phone, text), '_blank', 'noopener');
}
