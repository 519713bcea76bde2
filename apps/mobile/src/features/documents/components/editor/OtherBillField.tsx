import { type ReactNode, useState } from 'react';

import { ListCard, Notice, PickerButton } from '@/components';
import { useText } from '@/providers/text';
import { formatDay } from '@bahi/core/dates';
import { DOCUMENT_RULES } from '@bahi/core/records';
import { dotted } from '@bahi/core/text';

import { OtherBillSheet } from '../OtherBillSheet';

import type { Editing, OtherBill } from '@bahi/core/documents';

interface NumberAndDateProps {
  label: string;
  value: OtherBill;
  onChange: (value: OtherBill) => void;
}

/** Typed in a sheet, since on a small phone the keyboard would lift the Save bar over this spot. */
function NumberAndDate({ label, value, onChange }: NumberAndDateProps): ReactNode {
  const t = useText();
  const [typing, setTyping] = useState(false);
  return (
    <>
      <PickerButton
        label={label}
        icon="create-outline"
        text={value.number ? dotted(value.number, formatDay(value.date)) : undefined}
        placeholder={t('common.add')}
        onPress={() => setTyping(true)}
      />
      {typing && (
        <OtherBillSheet
          title={label}
          value={value}
          onDone={onChange}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}

/** The other bill that this one names: a supplier's own, or the one whose goods come back. */
export function OtherBillField({ bill, change }: Editing): ReactNode {
  const t = useText();
  const blank = { number: '', date: bill.date };

  if (bill.kind === 'purchaseBill') {
    return (
      <NumberAndDate
        label={t('documents.editor.supplierNumber')}
        value={bill.supplierBill ?? blank}
        onChange={(supplierBill) => change((bill) => ({ ...bill, supplierBill }))}
      />
    );
  }
  if (!DOCUMENT_RULES[bill.kind].isReturn) return null;

  const original = bill.original ?? blank;
  if (bill.returnable) {
    const against = { number: original.number, date: formatDay(original.date) };
    return (
      <ListCard
        leading={null}
        title={bill.party?.name ?? t(`common.kinds.${bill.returnable.original.kind}`)}
        subtitle={t('documents.editor.against', against)}
      />
    );
  }
  return (
    <>
      <NumberAndDate
        label={t('documents.editor.originalNumber')}
        value={original}
        onChange={(typed) => change((bill) => ({ ...bill, original: { ...typed, id: null } }))}
      />
      {bill.lines.length === 0 && <Notice message={t('documents.editor.returnHint')} />}
    </>
  );
}
