import type { StatementField } from '../../records';
import type { Vocabulary } from '../table/headings';

export const STATEMENT_VOCABULARY: Vocabulary<StatementField> = [
  ['date', /^(transaction|txn|trn|trans?)(date|dt)/],
  ['date', /^(date|dt|dated|date(and)?time|dateoftransaction|दिनांक|तारीख)$/],
  ['date', /^date|(post(ed|ing)?|entry|book(ing)?)(date|dt|on)/],
  ['date', /(date|timestamp)$|^val(ue)?(dat|dt)/],

  ['description', /narration|description|particular|narrative|विवरण/],
  ['description', /details|remark/],
  ['description', /^(desc|memo|notes?|payee|name|party(name)?)$/],

  ['balance', /^(closing|running|available|avl)?bal(ance)?(amount|amt)?(drcr|crdr)?$/],
  ['balance', /^(?!opening).*balance|शेष/],

  ['direction', /^(dr(or)?cr|cr(or)?dr|debit(or)?credit|credit(or)?debit|dc|cd)(indicator|flag)?$/],
  ['amount', /(withdrawal.*deposit|deposit.*withdrawal)|^(amount|amt)(drcr|crdr)$/],

  ['moneyOut', /^(amount|amt)?(debit(s|ed)?|dr|withdraw(a?ls?|n)?)(amount|amt)?(dr)?$/],
  ['moneyOut', /^((money|paid|amount|cash)?out|outflow|payments?|paid)$|withdrawal|निकासी|नामे/],
  ['moneyIn', /^(amount|amt)?(credit(s|ed)?|cr|deposit(s|ed)?)(amount|amt)?(cr)?$/],
  ['moneyIn', /^((money|paid|cash)?in|inflow|receipts?|received)$|deposit(?!or)|जमा/],

  ['amount', /^(transaction|txn|trans?|net)?(amount|amt)(in)?$|^(राशि|रकम)$/],
];
