import { ownDate, recordRules } from '../rules';
import { khataEntrySchema, postKhataEntry } from './khata-entry';
import { partySchema, postParty } from './party';
import { paymentSchema, postPayment } from './payment';
import { reminderSchema } from './reminder';

export * from './khata-entry';
export * from './party';
export * from './payment';
export * from './reminder';

export const PARTY_RECORDS = {
  party: recordRules({
    schema: partySchema,
    dateOf: (party) => party.openingDate,
    post: postParty,
    permanent: true,
  }),
  khataEntry: recordRules({ schema: khataEntrySchema, dateOf: ownDate, post: postKhataEntry }),
  payment: recordRules({ schema: paymentSchema, dateOf: ownDate, post: postPayment }),
  reminder: recordRules({ schema: reminderSchema, permanent: true }),
};
