import type { CounterServices } from '@/services/counter/types';

export const counterStandIns: CounterServices = {};
