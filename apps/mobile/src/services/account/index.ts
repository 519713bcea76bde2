import type { AccountServices } from './types';

export const accountServices: AccountServices = {};
