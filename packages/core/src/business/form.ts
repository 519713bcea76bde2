import { z } from 'zod';

import { type Books, inTransaction, readMedia, saveMedia } from '../books';
import { stateOfGstin } from '../gst';
import { businessFields, mediaKeySchema, schemeOfParty } from '../records';
import {
  type BusinessDetails,
  createBusiness,
  getBusiness,
  type StarterNames,
  updateBusiness,
} from './business';

/** A logo or signature. One that was just picked has no key yet, and one not yet fetched no URI. */
const picture = z.object({ key: mediaKeySchema.nullable(), dataUri: z.string().nullable() });

/** In pixels. Sharp on paper, and under the server's 1 MB even as an uncompressed PNG. */
export const PICTURE_LONGEST_SIDE = 480;

export type Picture = z.infer<typeof picture>;
export const NO_PICTURE: Picture = { key: null, dataUri: null };

export const businessFormSchema = businessFields
  .omit({
    scheme: true,
    formerSchemes: true,
    logoKey: true,
    signatureKey: true,
    series: true,
    defaultGodownId: true,
  })
  .extend({ composition: z.boolean(), logo: picture, signature: picture })
  .refine(({ gstin, stateCode }) => gstin === '' || stateOfGstin(gstin) === stateCode, {
    path: ['stateCode'],
    error: 'common.stateDiffersFromGstin',
  })
  .refine(({ gstin, address }) => gstin === '' || address !== '', {
    path: ['address'],
    error: 'account.addressNeeded',
  });

export type BusinessFormValues = z.input<typeof businessFormSchema>;
export type BusinessForm = z.output<typeof businessFormSchema>;

export function newBusinessFormValues(phone: string): Partial<BusinessFormValues> {
  return {
    name: '',
    gstin: '',
    composition: false,
    stateCode: '',
    address: '',
    phone,
    upiId: '',
    bankDetails: '',
    terms: '',
    logo: NO_PICTURE,
    signature: NO_PICTURE,
  };
}

export async function businessFormValues(books: Books): Promise<BusinessFormValues> {
  const { scheme, logoKey, signatureKey, ...fields } = await getBusiness(books);
  return {
    ...fields,
    composition: scheme === 'composition',
    logo: { key: logoKey, dataUri: await readMedia(books, logoKey) },
    signature: { key: signatureKey, dataUri: await readMedia(books, signatureKey) },
  };
}

async function keyOf(books: Books, { key, dataUri }: Picture): Promise<string | null> {
  if (key !== null || dataUri === null) return key;
  return saveMedia(books, { base64: dataUri.slice(dataUri.indexOf(',') + 1) });
}

async function detailsOf(
  books: Books,
  { composition, logo, signature, ...fields }: BusinessForm,
): Promise<Required<Omit<BusinessDetails, 'series' | 'formerSchemes'>>> {
  return {
    ...fields,
    scheme: schemeOfParty({ gstin: fields.gstin, composition }),
    logoKey: await keyOf(books, logo),
    signatureKey: await keyOf(books, signature),
  };
}

export function setUpBusiness(
  books: Books,
  form: BusinessForm,
  names: StarterNames,
): Promise<void> {
  return inTransaction(books, async (books) =>
    createBusiness(books, await detailsOf(books, form), names),
  );
}

export function saveBusinessForm(books: Books, form: BusinessForm): Promise<void> {
  return inTransaction(books, async (books) => updateBusiness(books, await detailsOf(books, form)));
}
