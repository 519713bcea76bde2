import {
  type Books,
  saveAutomaticRecords,
  saveRecord,
  saveRecords,
  versionFromRow,
} from '@bahi/core/books';
import { proposeNumber } from '@bahi/core/documents';
import { type Document, idFromCause, type Payment, type Version } from '@bahi/core/records';

// What people do between syncs. Every save adds its own mark to the notes that the record had, so
// the notes tell which saves a version descends from without relying on the stamps under test.

export interface Job {
  books: Books;
  mark: string;
  /** Chooses among the records that the job could be done to. */
  pick: number;
  samples: { bill: Document; payment: Payment };
  /** The marks of issued bills and payments, which must never be lost. */
  deals: Set<string>;
}

export async function versionsIn({ db }: Books) {
  const rows = await db.selectFrom('records').selectAll().orderBy('id').execute();
  return rows.map((row): Version => versionFromRow(row));
}

async function pickBill({ books, pick }: Job, state: Document['state']) {
  const bills = (await versionsIn(books))
    .filter((version) => version.table === 'document')
    .filter(({ deleted, data }) => !deleted && data.state === state);
  return bills[pick % bills.length];
}

function draftOf({ books, mark, samples }: Job): Document {
  return { ...samples.bill, state: 'draft', number: null, madeBy: books.user.phone, notes: mark };
}

async function issued(books: Books, bill: Document): Promise<Document> {
  return { ...bill, state: 'issued', number: await proposeNumber(books, bill.kind, bill.date) };
}

/** Whoever cancels or deletes a record knowingly lets go of the saves that they can see in it. */
function withdraw({ deals }: Job, notes: string) {
  for (const mark of deals) if (notes.includes(mark)) deals.delete(mark);
}

async function changeBill(job: Job, from: Document['state'], to: Document['state'] | 'deleted') {
  const bill = await pickBill(job, from);
  if (!bill) return;

  const marked = { ...bill.data, notes: `${bill.data.notes}${job.mark}` };
  const isIssuing = from === 'draft' && to === 'issued';
  const state = to === 'deleted' ? from : to;
  const data = isIssuing ? await issued(job.books, marked) : { ...marked, state };
  await saveRecords(job.books, [{ ...bill, data, deleted: to === 'deleted' }]);
  if (to === 'issued') job.deals.add(job.mark);
  else withdraw(job, marked.notes);
}

async function changePayment(job: Job, deleted: boolean) {
  const { books, mark, pick } = job;
  const payments = (await versionsIn(books))
    .filter((version) => version.table === 'payment')
    .filter((payment) => !payment.deleted);
  const payment = payments[pick % payments.length];
  if (!payment) return;

  const data = { ...payment.data, amount: 100 + pick, note: payment.data.note + mark };
  await saveRecords(books, [{ ...payment, data, deleted }]);
  if (deleted) withdraw(job, data.note);
  else job.deals.add(mark);
}

export const WORK = {
  async sell(job: Job) {
    await saveRecord(job.books, 'document', await issued(job.books, draftOf(job)));
    job.deals.add(job.mark);
  },
  async draft(job: Job) {
    await saveRecord(job.books, 'document', draftOf(job));
  },
  async recurringDraft(job: Job) {
    if (job.books.user.role !== 'owner') return;
    const id = idFromCause(job.books.businessId, 'month', job.pick % 2);
    await saveAutomaticRecords(job.books, [{ table: 'document', id, data: draftOf(job) }]);
  },
  async pay({ books, mark, samples, deals }: Job) {
    await saveRecord(books, 'payment', { ...samples.payment, note: mark });
    deals.add(mark);
  },
  async addCustomer({ books, mark, samples }: Job) {
    const openingBalance = books.user.role === 'owner' ? 5000 : 0;
    const party = { name: mark, stateCode: '27', openingBalance, openingDate: samples.bill.date };
    await saveRecord(books, 'party', { ...party, type: 'customer' });
  },
  editDraft: (job: Job) => changeBill(job, 'draft', 'draft'),
  issueDraft: (job: Job) => changeBill(job, 'draft', 'issued'),
  deleteDraft: (job: Job) => changeBill(job, 'draft', 'deleted'),
  editBill: (job: Job) => changeBill(job, 'issued', 'issued'),
  cancelBill: (job: Job) => changeBill(job, 'issued', 'cancelled'),
  deleteBill: (job: Job) => changeBill(job, 'issued', 'deleted'),
  editPayment: (job: Job) => changePayment(job, false),
  deletePayment: (job: Job) => changePayment(job, true),
};

export type WorkName = keyof typeof WORK;
