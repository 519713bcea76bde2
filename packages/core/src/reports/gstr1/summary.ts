import { billsUnder, type Gstr1, type ListedBill } from './return';
import { type Paise, sumOf } from '../../money';
import { taxOf } from '../../records';

/** One table of the return in brief. Credit notes are negative, so the sections add up. */
export interface SectionSummary {
  section: ListedBill['section'] | 'b2cs' | 'nil';
  taxable: Paise;
  tax: Paise;
}

export interface Gstr1Summary {
  sections: SectionSummary[];
  taxable: Paise;
  tax: Paise;
}

export function summariseGstr1(gstr1: Gstr1): Gstr1Summary {
  function listed(section: ListedBill['section'], sign: 1 | -1): SectionSummary {
    const rates = billsUnder(gstr1, section).flatMap((bill) => bill.rates);
    return {
      section,
      taxable: sumOf(rates, (rate) => sign * rate.taxable),
      tax: sumOf(rates, (rate) => sign * taxOf(rate)),
    };
  }

  const sections: SectionSummary[] = [
    listed('b2b', 1),
    listed('b2cl', 1),
    {
      section: 'b2cs',
      taxable: sumOf(gstr1.b2cs, (row) => row.taxable),
      tax: sumOf(gstr1.b2cs, taxOf),
    },
    {
      section: 'nil',
      taxable: sumOf(gstr1.nil, (row) => row.nilRated + row.exempt + row.nonGst),
      tax: 0,
    },
    listed('cdnr', -1),
    listed('cdnur', -1),
  ];
  return {
    sections: sections.filter(({ taxable, tax }) => taxable !== 0 || tax !== 0),
    taxable: sumOf(sections, (section) => section.taxable),
    tax: sumOf(sections, (section) => section.tax),
  };
}
