export type AlertServices = Record<never, never>;
