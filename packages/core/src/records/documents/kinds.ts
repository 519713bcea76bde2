import { type Account, type Side, TO_GET, TO_GIVE } from '../posting';

export const DOCUMENT_KINDS = [
  'invoice',
  'cashSale',
  'estimate',
  'proforma',
  'salesOrder',
  'challan',
  'creditNote',
  'purchaseBill',
  'purchaseOrder',
  'purchaseReturn',
] as const;

export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export interface DocumentRules {
  trade: 'sale' | 'purchase';
  defaultPrefix: string;
  /** Absent for kinds that leave the books and the stock alone. `side` is who ends up owing. */
  posts?: { account: Account; side: Side };
  convertsTo?: DocumentKind;
  /** The kind that takes this one's goods back. */
  returnedBy?: DocumentKind;
  isReturn?: true;
}

/** How the ten kinds differ. */
export const DOCUMENT_RULES: Readonly<Record<DocumentKind, DocumentRules>> = {
  invoice: {
    trade: 'sale',
    defaultPrefix: 'INV-',
    posts: { account: 'sales', side: TO_GET },
    returnedBy: 'creditNote',
  },
  cashSale: {
    trade: 'sale',
    defaultPrefix: 'CS-',
    posts: { account: 'sales', side: TO_GET },
    returnedBy: 'creditNote',
  },
  estimate: { trade: 'sale', defaultPrefix: 'EST-', convertsTo: 'invoice' },
  proforma: { trade: 'sale', defaultPrefix: 'PI-', convertsTo: 'invoice' },
  salesOrder: { trade: 'sale', defaultPrefix: 'SO-', convertsTo: 'invoice' },
  challan: { trade: 'sale', defaultPrefix: 'DC-', convertsTo: 'invoice' },
  creditNote: {
    trade: 'sale',
    defaultPrefix: 'CN-',
    posts: { account: 'salesReturns', side: TO_GIVE },
    isReturn: true,
  },
  purchaseBill: {
    trade: 'purchase',
    defaultPrefix: 'PB-',
    posts: { account: 'purchases', side: TO_GIVE },
    returnedBy: 'purchaseReturn',
  },
  purchaseOrder: { trade: 'purchase', defaultPrefix: 'PO-', convertsTo: 'purchaseBill' },
  purchaseReturn: {
    trade: 'purchase',
    defaultPrefix: 'PR-',
    posts: { account: 'purchaseReturns', side: TO_GET },
    isReturn: true,
  },
};
