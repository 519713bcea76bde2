import type { IconName } from '@/components';
import type { DocumentKind } from '@bahi/core/records';

export const KIND_ICONS: Record<DocumentKind, IconName> = {
  invoice: 'receipt-outline',
  cashSale: 'flash-outline',
  estimate: 'calculator-outline',
  proforma: 'document-text-outline',
  salesOrder: 'clipboard-outline',
  challan: 'car-outline',
  creditNote: 'return-down-back-outline',
  purchaseBill: 'cart-outline',
  purchaseOrder: 'list-outline',
  purchaseReturn: 'return-up-forward-outline',
};
