import { DateInput, Input, ListCard, Notice, Pair } from '@/components';
import { useText } from '@/providers/text';
import { type Day, formatDay } from '@bahi/core/dates';
import { DOCUMENT_RULES } from '@bahi/core/records';

import type { Editing } from '@bahi/core/documents';
import type { ReactNode } from 'react';

interface NumberAndDate {
  number: string;
  date: Day;
}

interface NumberAndDateProps {
  label: string;
  value: NumberAndDate;
  onChange: (value: NumberAndDate) => void;
}

const LONGEST_NUMBER = 40;

function NumberAndDateInputs({ label, value, onChange }: NumberAndDateProps): ReactNode {
  const t = useText();
  return (
    <Pair>
      <Input
        kind="code"
        label={label}
        maxLength={LONGEST_NUMBER}
        value={value.number}
        onChangeText={(number) => onChange({ ...value, number })}
      />
      <DateInput
        label={t('documents.editor.billDate')}
        value={value.date}
        onChange={(date) => onChange({ ...value, date })}
      />
    </Pair>
  );
}

/** The other bill that this one names: a supplier's own, or the one whose goods come back. */
export function OtherBillFields({ bill, change }: Editing): ReactNode {
  const t = useText();
  const blank = { number: '', date: bill.date };

  if (bill.kind === 'purchaseBill') {
    return (
      <NumberAndDateInputs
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
      <NumberAndDateInputs
        label={t('documents.editor.originalNumber')}
        value={original}
        onChange={(typed) => change((bill) => ({ ...bill, original: { ...typed, id: null } }))}
      />
      {bill.lines.length === 0 && <Notice message={t('documents.editor.returnHint')} />}
    </>
  );
}
