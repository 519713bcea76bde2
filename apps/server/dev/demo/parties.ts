import { gstinCheckCharacter } from '@bahi/core/gst';

import type { InputOf } from '@bahi/core/records';

/** Well formed, with a PAN that is plainly made up. */
export function madeUpGstin(stateCode: string, serial: number): string {
  const start = `${stateCode}ZZZPZ${String(serial).padStart(4, '0')}Z1Z`;
  return start + gstinCheckCharacter(start);
}

export const DEMO_PARTIES: Omit<InputOf<'party'>, 'openingDate'>[] = [
  {
    type: 'customer',
    name: 'Hotel Sahyadri',
    phone: '9800000011',
    stateCode: '27',
    gstin: madeUpGstin('27', 2),
    address: '4 FC Road, Pune 411004',
    creditDays: 15,
    openingBalance: 420_000,
  },
  {
    type: 'customer',
    name: 'Gokul Caterers',
    phone: '9800000012',
    stateCode: '27',
    gstin: madeUpGstin('27', 5),
    address: '18 Karve Road, Pune 411038',
    creditDays: 30,
    creditLimit: 5_000_000,
  },
  {
    type: 'customer',
    name: 'Belagavi Canteen',
    phone: '9800000013',
    stateCode: '29',
    gstin: madeUpGstin('29', 3),
    address: '7 College Road, Belagavi 590001',
    creditDays: 15,
  },
  {
    type: 'customer',
    name: 'Sai Tiffin Service',
    phone: '9800000014',
    stateCode: '27',
    creditDays: 7,
  },
  { type: 'customer', name: 'रमेश टी स्टॉल', phone: '9800000015', stateCode: '27', creditDays: 7 },
  {
    type: 'customer',
    name: 'Shanti Hostel Mess',
    phone: '9800000016',
    stateCode: '27',
    creditDays: 30,
  },
  {
    type: 'supplier',
    name: 'Market Yard Traders',
    phone: '9800000021',
    stateCode: '27',
    gstin: madeUpGstin('27', 6),
    address: 'Gultekdi, Pune 411037',
    creditDays: 21,
    openingBalance: -1_200_000,
  },
  {
    type: 'supplier',
    name: 'Tapi Distributors',
    phone: '9800000022',
    stateCode: '24',
    gstin: madeUpGstin('24', 7),
    address: 'Ring Road, Surat 395002',
    creditDays: 30,
  },
];
