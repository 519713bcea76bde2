export type CounterServices = Record<never, never>;
