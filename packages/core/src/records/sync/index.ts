export const SYNC_RECORDS = {};
