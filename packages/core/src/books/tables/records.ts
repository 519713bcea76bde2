import type { Day } from '../../dates';
import type { Table } from '../../records';

/** SQLite has no booleans. */
export type Flag = 0 | 1;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

export interface RecordTables {
  /** The current version of every record. Each derived row names its record's key as `source`. */
  records: {
    key: number;
    id: string;
    table: Table;
    date: Day | null;
    deleted: Flag;
    updatedAt: number;
    deviceId: string;
    author: string;
    /** JSON */
    seen: string;
    /** JSON */
    data: string;
  };
  /** Records saved on this device whose current version the server has not answered for. */
  outbox: { source: number };
}
