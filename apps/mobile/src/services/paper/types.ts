export type PaperServices = Record<never, never>;
