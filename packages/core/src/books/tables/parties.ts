import type { Flag } from './records';
import type { Party } from '../../records';

export interface PartyTables {
  parties: Pick<Party, 'type' | 'name' | 'phone'> & {
    source: number;
    id: string;
    searchKey: string;
    archived: Flag;
  };
}
