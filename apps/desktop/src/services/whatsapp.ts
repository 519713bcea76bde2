import { whatsAppLink } from '@bahi/core/text';

/** Opens WhatsApp on this computer, or its website, with the message typed in. */
export function sendMessage({ phone, text }: { phone: string; text: string }): void {
  window.open(whatsAppLink(phone, text), '_blank', 'noopener');
}
