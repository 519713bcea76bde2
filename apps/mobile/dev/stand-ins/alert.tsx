import type { AlertServices } from '@/services/alert/types';

export const alertStandIns: AlertServices = {};
