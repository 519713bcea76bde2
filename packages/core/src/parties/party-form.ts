import { sql } from 'kysely';
import { z } from 'zod';

import { balanceOf, type Books, getRecord, inTransaction, type Saved, saveRecord } from '../books';
import { getBusiness } from '../business';
import { today } from '../dates';
import { stateOfGstin } from '../gst';
import { moneyText, typedMoneyOrBlank, typedMoneyOrZero } from '../money';
import { Problem } from '../problems';
import { field, type InputOf, type Party } from '../records';
import { latinDigits, parseMobileNumber } from '../text';
import { PARTY_TYPES, type PartyType } from './list';

export const BALANCE_SIDES = ['toGet', 'toGive'] as const;
export type BalanceSide = (typeof BALANCE_SIDES)[number];

/** Customers mostly owe the shop, and the shop mostly owes its suppliers. */
export function usualSide(type: PartyType): BalanceSide {
  return type === 'customer' ? 'toGet' : 'toGive';
}

const typedDays = z
  .string()
  .trim()
  .overwrite(latinDigits)
  .regex(/^\d{0,3}$/, 'parties.notDays')
  .transform((text) => (text === '' ? null : Number(text)));

export const partyFormSchema = z
  .object({
    type: z.enum(PARTY_TYPES),
    name: field.name,
    phone: field.phone,
    gstin: field.gstin,
    composition: z.boolean(),
    stateCode: field.stateCode,
    address: field.longText,
    openingAmount: typedMoneyOrZero,
    openingSide: z.enum(BALANCE_SIDES),
    openingDate: field.day,
    creditLimit: typedMoneyOrBlank,
    creditDays: typedDays,
    archived: z.boolean(),
  })
  .refine(({ gstin, stateCode }) => gstin === '' || stateOfGstin(gstin) === stateCode, {
    path: ['stateCode'],
    error: 'common.stateDiffersFromGstin',
  })
  .transform(({ openingAmount, openingSide, ...party }): Party => ({
    ...party,
    composition: party.composition && party.gstin !== '',
    openingBalance: openingSide === 'toGet' ? openingAmount : 0 - openingAmount,
  }));

export type PartyFormValues = z.input<typeof partyFormSchema>;

export function partyFormValues({ openingBalance, ...party }: Party): PartyFormValues {
  const side = openingBalance > 0 ? 'toGet' : 'toGive';
  return {
    ...party,
    openingAmount: openingBalance === 0 ? '' : moneyText(Math.abs(openingBalance)),
    openingSide: openingBalance === 0 ? usualSide(party.type) : side,
    creditLimit: party.creditLimit === null ? '' : moneyText(party.creditLimit),
    creditDays: party.creditDays === null ? '' : String(party.creditDays),
  };
}

/** A new party is in the shop's own state. What was searched for becomes its name or its phone. */
export async function newPartyFormValues(
  books: Books,
  type: PartyType,
  searched = '',
): Promise<PartyFormValues> {
  const isPhone = parseMobileNumber(searched) !== null;
  return partyFormValues({
    type,
    name: isPhone ? '' : searched.trim(),
    phone: isPhone ? searched.trim() : '',
    gstin: '',
    composition: false,
    stateCode: (await getBusiness(books)).stateCode,
    address: '',
    openingBalance: 0,
    openingDate: today(books.clock),
    creditLimit: null,
    creditDays: null,
    archived: false,
  });
}

/** A party that already has this name, or this phone number however it was written. */
export function findTwin(
  books: Books,
  { name, phone }: Pick<Party, 'name' | 'phone'>,
): Promise<{ name: string } | undefined> {
  return books.db
    .selectFrom('parties')
    .select('name')
    .where(
      sql<boolean>`name = ${name} or (phone <> '' and substr(phone, -10) = ${phone.slice(-10)})`,
    )
    .limit(1)
    .executeTakeFirst();
}

export async function saveParty(
  books: Books,
  party: InputOf<'party'>,
  id?: string,
): Promise<Saved<Party>> {
  return getRecord(books, 'party', await saveRecord(books, 'party', party, id));
}

export function setPartyArchived(books: Books, id: string, archived: boolean): Promise<void> {
  return inTransaction(books, async (books) => {
    if (archived && (await balanceOf(books, 'party', id)) !== 0) {
      throw new Problem('parties.notSettled');
    }
    await saveRecord(books, 'party', { ...(await getRecord(books, 'party', id)), archived }, id);
  });
}

/** Of a contact's numbers, the one most likely to be on WhatsApp. */
export function bestPhone(phones: readonly string[]): string {
  const [mobile] = phones.flatMap((phone) => parseMobileNumber(phone) ?? []);
  return mobile ?? phones[0] ?? '';
}
