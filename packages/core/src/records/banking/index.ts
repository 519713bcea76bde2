import { ownDate, recordRules } from '../rules';
import { expenseSchema, postExpense } from './expense';
import { expenseCategorySchema } from './expense-category';
import { gstPaymentSchema, postGstPayment } from './gst-payment';
import { moneyAccountSchema, postMoneyAccount } from './money-account';
import { moneyEntrySchema, postMoneyEntry } from './money-entry';
import { postTransfer, transferSchema } from './transfer';

export * from './expense';
export * from './expense-category';
export * from './gst-payment';
export * from './money-account';
export * from './money-entry';
export * from './transfer';

export const BANKING_RECORDS = {
  moneyAccount: recordRules({
    schema: moneyAccountSchema,
    dateOf: (account) => account.openingDate,
    post: postMoneyAccount,
    permanent: true,
  }),
  transfer: recordRules({ schema: transferSchema, dateOf: ownDate, post: postTransfer }),
  moneyEntry: recordRules({ schema: moneyEntrySchema, dateOf: ownDate, post: postMoneyEntry }),
  gstPayment: recordRules({ schema: gstPaymentSchema, dateOf: ownDate, post: postGstPayment }),
  expenseCategory: recordRules({ schema: expenseCategorySchema, permanent: true }),
  expense: recordRules({ schema: expenseSchema, dateOf: ownDate, post: postExpense }),
};
