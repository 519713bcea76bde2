import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { exportGstr1Json } from '.';
import { confirmNumbers, JANUARY, readReport, t, takeBack, uploadFor } from '../../test/reports';
import { GSTINS, openTestShop, rupees } from '../../test/shop';
import { updateBusiness } from '../business';
import {
  copyOf,
  issueBill,
  reopenBill,
  saveDraft,
  startConversion,
  taxSplitOf,
} from '../documents';

const COMPOSITION = { scheme: 'composition' };
const UNREGISTERED = { scheme: 'unregistered', gstin: '' };
const REGULAR = { scheme: 'regular', gstin: GSTINS.shop };
const IN_KARNATAKA = { gstin: GSTINS.karnataka, stateCode: '29' };

/** It has sold two ₹100 bulbs at the counter. */
async function shopWithASale(details = {}) {
  const shop = await openTestShop(details);
  const bulb = await shop.addItem();
  return {
    ...shop,
    bulb,
    sale: await shop.sell(bulb, 2),
    supplier: await shop.addParty({ type: 'supplier', gstin: GSTINS.maharashtra }),
    become: (changes) => updateBusiness(shop.books, changes),
  };
}

describe('a shop that changes its scheme', () => {
  test.each([COMPOSITION, UNREGISTERED])(
    'to $scheme can still file its last returns',
    async (next) => {
      const { books, become } = await shopWithASale();

      await become(next);

      expect(await uploadFor(books)).toMatchObject({ gstin: GSTINS.shop, b2cs: [{ txval: 200 }] });
      expect((await readReport(books, 'gstr3b')).headline.amount).toBe(rupees(36));
    },
  );

  test('to regular keeps its composition turnover apart from its taxed sales', async () => {
    const { books, become, sell, bulb } = await shopWithASale(COMPOSITION);

    await become(REGULAR);
    await sell(bulb, 5);

    expect((await readReport(books, 'turnover')).headline.amount).toBe(rupees(200));
    expect((await uploadFor(books)).b2cs).toMatchObject([{ txval: 500 }]);
  });

  test('before its first bill keeps nothing of the old one', async () => {
    const { books } = await openTestShop();

    await updateBusiness(books, UNREGISTERED);

    await expect(readReport(books, 'gstr3b')).rejects.toThrow('reports.notForThisShop');
  });

  test("takes goods back under their bill's scheme", async () => {
    const { books, become, sale } = await shopWithASale();
    await become(COMPOSITION);

    await takeBack(books, sale, 1);

    expect((await readReport(books, 'turnover')).headline.amount).toBe(0);
    expect((await uploadFor(books)).b2cs).toMatchObject([{ txval: 100 }]);
  });

  test('to composition claims no credit on a purchase drafted earlier', async () => {
    const { books, become, buy, bulb, supplier } = await shopWithASale();
    const earlier = await buy(bulb, 1, rupees(60), { party: supplier });
    const draft = await saveDraft(books, await copyOf(books, earlier));

    await become(COMPOSITION);

    expect((await issueBill(books, await reopenBill(books, draft.id))).claimsCredit).toBe(false);
  });

  test('to regular claims credit on goods ordered earlier', async () => {
    const { books, become, issue, bulb, supplier } = await shopWithASale(UNREGISTERED);
    const order = await issue('purchaseOrder', [[bulb, 1]], { party: supplier });

    await become(REGULAR);

    expect((await startConversion(books, order.id)).claimsCredit).toBe(true);
  });
});

describe('a shop that moves to another state', () => {
  test('gets a GSTR-1 for each GSTIN, with its own bills', async () => {
    const { books, become, sell, bulb } = await shopWithASale();
    await become(IN_KARNATAKA);
    await sell(bulb, 5);
    await confirmNumbers(books);

    const zip = await exportGstr1Json(books, JANUARY, { t });

    const uploads = Object.values(unzipSync(zip.content)).map((file) =>
      JSON.parse(strFromU8(file)),
    );
    expect(uploads).toMatchObject([
      { gstin: GSTINS.shop, b2cs: [{ pos: '27', txval: 200 }] },
      { gstin: GSTINS.karnataka, b2cs: [{ pos: '29', txval: 500 }] },
    ]);
    expect(uploads[1].doc_issue.doc_det[0].docs).toMatchObject([{ from: 'INV-0002', totnum: 1 }]);
  });

  test('charges a walk-in no IGST on a copy or a draft from before', async () => {
    const { books, become, sale } = await shopWithASale();
    const draft = await saveDraft(books, await copyOf(books, sale));

    await become(IN_KARNATAKA);

    const bills = [await copyOf(books, sale), await reopenBill(books, draft.id)];
    expect(bills.map(taxSplitOf)).toEqual(['intraState', 'intraState']);
  });
});

test("a union territory's reports call its half UTGST", async () => {
  const { books } = await shopWithASale({ gstin: GSTINS.chandigarh, stateCode: '04' });

  const { columns } = await readReport(books, 'salesRegister');

  expect(columns.map(({ title }) => title)).toContain('UTGST');
});
