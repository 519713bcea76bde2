export const STATEMENT_TABLES: string[] = [];
