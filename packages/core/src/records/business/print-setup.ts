import { z } from 'zod';

export const TEMPLATES = ['ledger', 'banner', 'plain'] as const;
export type Template = (typeof TEMPLATES)[number];

/** How the business's bills look, on every one of its devices. There is one such record. */
export const printSetupSchema = z.object({
  template: z.enum(TEMPLATES).default('ledger'),
  language: z
    .string()
    .regex(/^[a-z]{2}$/)
    .default('en'),
});

export type PrintSetup = z.infer<typeof printSetupSchema>;
