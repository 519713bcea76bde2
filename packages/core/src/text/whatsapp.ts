import { parseMobileNumber } from './phone';

/** A link that opens a chat with the text typed in. With no usable number, WhatsApp asks whose. */
export function whatsAppLink(phone: string, text: string): string {
  const international = parseMobileNumber(phone) ?? (phone.startsWith('+') ? phone : '');
  return `https://wa.me/${international.replace(/\D/g, '')}?text=${encodeURIComponent(text)}`;
}
