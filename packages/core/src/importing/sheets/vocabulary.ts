import type { SheetField, SheetKind } from './sheet';
import type { Vocabulary } from '../table/headings';

// Where a sheet has both closing and opening figures, the closing ones are what the shop has now.

const ITEMS: Vocabulary<SheetField> = [
  ['id', /^pakkibahiid$/],
  ['name', /^((item|product|medicine|goods|stockitem)s?name|nameof(the)?(stock)?(item|product)s?)/],
  ['name', /^(name|items?|products?|stockitem|particulars|medicine|goods|नाम|सामान|वस्तु)$/],
  ['name', /^((item|product)?description(ofgoods)?|title)$/],
  ['barcode', /barcode|^(ean|upc|gtin)/],
  ['barcode', /^((item|product)?code|sku(code)?|partno)$/],
  ['hsn', /hsn|^sac(code)?$/],
  ['category', /^(item|product|stock)?(category|group)(name)?$|^under$/],
  ['kind', /^(item|product)?type$/],

  ['purchaseTaxIncluded', /^purchase(price)?((tax|gst)(inclu|type)|includes)/],
  ['taxIncluded', /^(sales?|selling)?(price)?((tax|gst)(inclu|type)|includes)|^inclusive/],
  ['cgstRate', /^cgst(rate|percent(age)?)?$/],
  ['gstRate', /^(gst|tax|gsttax)(rate|percent(age)?|slab)$|^rateof(tax|duty|gst)$/],
  ['gstRate', /^(gst|tax|igst(rate)?|integratedtax(rate)?)$/],
  ['apparel', /^clothesorshoes$/],

  ['batchMrp', /^batchmrp$/],
  ['batchTracked', /^(trackbatches|batchtrack(ed|ing))/],
  ['batch', /^(batch|lot)(no|number|code|name)?$/],
  ['expiry', /^(exp|expiry|expiration|expires)(date|dt|on)?$|^bestbefore$/],
  ['godown', /^(godown|warehouse)(name)?$/],

  ['pricedPer', /^pricesareper$/],
  ['packSize', /^(conversion|unitsinapack|(units|pcs|qty)per(pack|box)|(alt|unit)?factor)/],
  ['altUnit', /^(pack|second(ary)?|alt(ernat(iv)?e)?)units?y?$/],
  ['unit', /^((base|primary|measuring|main|stock)?units?(x|name)?|uom|uqc|unitofmeasure.*|इकाई)$/],

  ['reorderLevel', /^(reorder|min(imum)?(stock|qty|quantity|level)|lowstock)/],
  ['opening', /^(closing|current|available)(balance|stock)?(stock|quantity|qty)$/],
  ['opening', /^((item|in|balance)?(stock)?(stock|quantity|qty)((in|on)hand)?|मात्रा|स्टॉक)$/],
  ['opening', /^op(ening)?(balance|stock)?(stock|quantity|qty)$/],
  ['openingValue', /^(closing|current)(balance|stock)?value$/],
  ['openingValue', /^(op(ening)?(balance|stock)?|stock)value$/],

  ['mrp', /^(default)?mrp|^max(imum)?retailprice$/],
  ['purchasePrice', /^((purchase|purch?|buy(ing)?|cost|p)(price|rate|cost)|(unit)?cost)$/],
  ['purchasePrice', /^closing(balance)?rate$|^purchase(price|rate)(excl|without|before|per)/],
  ['purchasePrice', /^opening(balance)?rate$/],
  ['salePrice', /^(sales?|sell(ing)?|retail|s)(price|rate)/],
  ['salePrice', /^((unit)?(price|rate)|दाम|कीमत|भाव)$/],
];

const PARTIES: Vocabulary<SheetField> = [
  ['id', /^pakkibahiid$/],
  ['name', /^((party|customer|supplier|vendor|client|ledger|account)s?name|nameof)/],
  ['name', /^(name|party|parties|(customer|supplier|vendor|ledger)s?|particulars|नाम|ग्राहक)$/],
  ['name', /^(business|company|firm|shop|display|contact|full)name$/],
  ['phone', /mobile|^mob(no)?$|मोबाइल/],
  ['phone', /phone|whatsapp|^(contact|ph|tel)(no|number)?$|फ़?ोन/],
  ['composition', /^(composition|(gst)?registrationtype|gsttype)/],
  ['gstin', /gstin|^gst(no|number)?$/],
  ['state', /^((billing)?state(name|code|ofsupply)?|placeofsupply|राज्य)$/],
  ['address', /^((billing|full|postal)?address1?|पता)$/],
  ['creditLimit', /^creditlimit/],
  ['creditDays', /^(credit(days|period)|daystopay)/],
  ['side', /^((opening)?balancetype|drcr|crdr|debitcredit|topaytoreceive|toreceivetopay)$/],
  ['partyType', /^((party|contact|account)?type|customer(or)?supplier|under)$/],

  ['toGet', /^(closing(balance)?(debit|dr)|receivables?(balance|amount)?|you(wi)?llget)$/],
  ['toGive', /^(closing(balance)?(credit|cr)|payables?(balance|amount)?|you(wi)?llgive)$/],
  ['balance', /^(closing|current|net|outstanding)bal(ance)?$/],
  ['balance', /^(total|amount)?(bal(ance)?|outstanding|dues?|pending)(amount|due)?$/],
  ['balance', /^(op(ening)?bal(ance)?|amount|udhaa?r|baa?ki|बाकी|बकाया|उधार)$/],
  ['toGet', /^(to(get|receive|collect)|debit|dr)(amount|balance)?$/],
  ['toGive', /^(to(give|pay)|credit|cr)(amount|balance)?$/],
];

export const SHEET_VOCABULARY: Record<SheetKind, Vocabulary<SheetField>> = {
  items: ITEMS,
  parties: PARTIES,
};
