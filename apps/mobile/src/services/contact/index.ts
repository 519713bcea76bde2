import type { ContactServices } from './types';

export const contactServices: ContactServices = {};
