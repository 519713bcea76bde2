export type ContactServices = Record<never, never>;
