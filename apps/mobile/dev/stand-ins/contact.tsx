import type { ContactServices } from '@/services/contact/types';

export const contactStandIns: ContactServices = {};
