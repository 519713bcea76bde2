import type { CounterServices } from './types';

export const counterServices: CounterServices = {};
