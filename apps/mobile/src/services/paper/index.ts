import type { PaperServices } from './types';

export const paperServices: PaperServices = {};
