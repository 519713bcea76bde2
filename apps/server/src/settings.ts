import { z } from 'zod';

import { DEFAULT_REQUESTS_PER_MINUTE } from './app';
import { DEFAULT_CODES_PER_HOUR } from './auth/code-rules';
import { smsSettingsSchema } from './sms/settings';

const count = z.coerce.number().int().min(1);

export const portSetting = z.coerce.number().int().min(0).max(65_535).default(4000);

export const dataSettingsSchema = z.object({ DATA_DIR: z.string().min(1) });

export const settingsSchema = z.object({
  ...dataSettingsSchema.shape,
  ...smsSettingsSchema.shape,
  PORT: portSetting,
  // By default only a TLS proxy on the same machine can reach the server, and it is believed.
  HOST: z.string().min(1).default('127.0.0.1'),
  TRUSTED_PROXIES: z.string().min(1).default('loopback'),
  REQUESTS_PER_MINUTE: count.default(DEFAULT_REQUESTS_PER_MINUTE),
  CODES_PER_HOUR: count.default(DEFAULT_CODES_PER_HOUR),
  LOG_LEVEL: z.enum(['info', 'warn', 'error']).default('info'),
});

/** Reads the environment. If anything is wrong, it names every fault and ends the process. */
export function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;
  console.error(`These settings are missing or wrong:\n${z.prettifyError(result.error)}`);
  process.exit(1);
}
