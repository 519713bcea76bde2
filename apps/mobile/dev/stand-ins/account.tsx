import type { AccountServices } from '@/services/account/types';

export const accountStandIns: AccountServices = {};
