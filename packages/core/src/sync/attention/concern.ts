import type { Quantity } from '../../money';
import type { Problem } from '../../problems';
import type { RecordSummary } from '../summary';

/** What can be done with a concern's subject. Each is worded as `sync.choices.<choice>`. */
export type Choice = 'retry' | 'discard' | 'useInstead' | 'saveAsNew' | 'accept';

/** One entry under "Needs attention". */
export interface Concern {
  kind:
    'refusal' | 'clash' | 'doubleConversion' | 'excessReturn' | 'excessSalary' | 'excessRecovery';
  id: string;
  /** The version that was refused or that lost, or the document or employee that it is about. */
  subject: RecordSummary;
  /** The version that stands in the subject's place, or the records that together overdo it. */
  others: RecordSummary[];
  choices: Choice[];
  /** Why the server refused. */
  reason?: Problem['code'];
  /** What came back beyond what was billed, in base units. */
  excess?: { name: string; qty: Quantity; unit: string }[];
}
