import { type ReactNode, useState } from 'react';

import { Notice, showToast } from '@/components';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { type OtherBill, reopenBill } from '@bahi/core/documents';

import { OtherBillSheet } from './OtherBillSheet';
import { useIssue } from '../hooks/useIssue';

import type { Saved } from '@bahi/core/books';
import type { Document } from '@bahi/core/records';

/** Takes the supplier's number for a purchase that was saved without it. */
export function AddSupplierBill({ purchase }: { purchase: Saved<Document> }): ReactNode {
  const t = useText();
  const books = useBooks();
  const issue = useIssue({ isEdit: true });
  const [asking, setAsking] = useState(false);

  async function save(supplierBill: OtherBill): Promise<void> {
    const bill = await reopenBill(books, purchase.id);
    if (await issue({ ...bill, supplierBill })) showToast(t('common.saved'));
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="add-circle-outline"
        message={t('documents.actions.addSupplierNumber')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <OtherBillSheet
          title={t('documents.editor.supplierNumber')}
          value={{ number: '', date: purchase.date }}
          onDone={save}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
