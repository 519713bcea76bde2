import type { CodeRules } from './auth/code-rules';
import type { SmsGateway } from './sms/gateway';
import type { Storage } from './storage/storage';
import type { Clock } from '@bahi/core/dates';

/** What an entry point builds and hands to the server. */
export interface Services extends Storage {
  clock: Clock;
  sms: SmsGateway;
  codeRules: CodeRules;
}
