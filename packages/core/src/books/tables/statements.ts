import type { StatementLine, StatementLineState } from '../../records';

export interface StatementTables {
  statementLines: Pick<StatementLine, 'accountId' | 'date' | 'description' | 'amount'> & {
    source: number;
    id: string;
    state: StatementLineState;
  };
  /** The postings that each line claims. The claims of a line that is open again stay here. */
  statementMatches: Omit<StatementLine['matches'][number], 'isCharges'> & {
    source: number;
    position: number;
    accountId: string;
  };
}
