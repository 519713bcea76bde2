import type { PaperServices } from '@/services/paper/types';

export const paperStandIns: PaperServices = {};
