import type { AlertServices } from './types';

export const alertServices: AlertServices = {};
