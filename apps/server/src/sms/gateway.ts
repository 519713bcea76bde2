/** Accepted is not delivered. `unknown` means that no answer came, so it may still arrive. */
export type SmsOutcome = 'accepted' | 'refused' | 'unknown';

export interface SmsGateway {
  sendCode(phone: string, code: string): Promise<SmsOutcome>;
}
