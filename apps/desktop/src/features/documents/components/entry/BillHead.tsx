import { CloseButton, Group, TextInput } from '@mantine/core';
import { type ReactNode, useState } from 'react';

import { Card, DateInput, type DateInputProps } from '@/components';
import { PartyLookup } from '@/features/parties/components/PartyLookup';
import { useText } from '@/providers/text';
import {
  type Editing,
  hasDueDate,
  isPurchase,
  partyTypeOf,
  withDate,
  withParty,
} from '@bahi/core/documents';
import { balanceText } from '@bahi/core/parties';
import { DOCUMENT_RULES, type Party } from '@bahi/core/records';
import { dotted } from '@bahi/core/text';
import { stateLabel } from '@bahi/i18n';

import classes from './BillEntry.module.css';
import { BOXES, firstBox, focusAfter } from '../../focus';
import { usePartyBalance } from '../../hooks/useEntryQueries';

import type { Saved } from '@bahi/core/books';
import type { Day } from '@bahi/core/dates';

const LONGEST_NUMBER = 40;

function PartyBox({ bill, change }: Editing): ReactNode {
  const t = useText();
  const { party } = bill;
  const type = partyTypeOf(bill);
  const balance = usePartyBalance(party?.id);

  function choose(chosen: Saved<Party> | null): void {
    change((bill) => withParty(bill, chosen));
    focusAfter(BOXES.party);
  }

  return (
    <PartyLookup
      id={BOXES.party}
      flex="1 1 240px"
      type={type}
      label={t(`documents.${type}`)}
      placeholder={t(isPurchase(bill) ? 'parties.search' : 'documents.walkIn')}
      description={party && dotted(stateLabel(t, party.stateCode), balanceText(t, balance))}
      autoFocus={firstBox(bill) === 'party'}
      chosen={party?.name}
      rightSection={
        party && <CloseButton aria-label={t('common.clear')} onClick={() => choose(null)} />
      }
      onPick={choose}
    />
  );
}

/** What is not a date stays in the box, marked, so the bill is not saved under the old one. */
function DateBox({
  value,
  onChange,
  onClear,
  ...input
}: DateInputProps & { onClear?: () => void }): ReactNode {
  const t = useText();
  const [unread, setUnread] = useState<string | null>(null);
  const [isTyping, setIsTyping] = useState(false);

  function read(day: Day): void {
    setUnread(null);
    onChange(day);
  }

  function keep(text: string): void {
    const clears = onClear && text === '';
    setUnread(clears ? null : text);
    if (clears) onClear();
  }

  return (
    <DateInput
      {...input}
      w={136}
      miw="min-content"
      styles={{ label: { whiteSpace: 'nowrap' } }}
      value={unread ?? value}
      error={unread !== null && !isTyping && t('common.problems.notADate')}
      onChange={read}
      onUnreadable={keep}
      onInput={() => setIsTyping(true)}
      onBlurCapture={() => setIsTyping(false)}
    />
  );
}

interface OtherBill {
  number: string;
  date: Day;
}

/** The other bill that this one names: a supplier's own, or the one whose goods come back. */
function OtherBillBoxes({
  label,
  autoFocus,
  value,
  onChange,
}: {
  label: string;
  autoFocus?: boolean;
  value: OtherBill;
  onChange: (value: OtherBill) => void;
}): ReactNode {
  const t = useText();
  return (
    <Group gap="sm" align="flex-start">
      <TextInput
        data-stop
        flex={1}
        label={label}
        autoFocus={autoFocus}
        autoComplete="off"
        maxLength={LONGEST_NUMBER}
        value={value.number}
        onChange={({ target }) => onChange({ ...value, number: target.value })}
      />
      <DateBox
        data-stop
        label={t('documents.editor.billDate')}
        value={value.date}
        onChange={(date) => onChange({ ...value, date })}
      />
    </Group>
  );
}

export function BillHead({ bill, change }: Editing): ReactNode {
  const t = useText();
  const blank = { number: '', date: bill.date };
  const setDueDate = (dueDate?: Day): void => change((bill) => ({ ...bill, dueDate }));

  return (
    <Card className={classes.head} py="sm">
      <Group gap="sm" align="flex-start">
        {bill.returnable ? (
          <TextInput
            flex={1}
            readOnly
            variant="filled"
            tabIndex={-1}
            label={t(`documents.${partyTypeOf(bill)}`)}
            value={bill.party?.name ?? ''}
          />
        ) : (
          <PartyBox bill={bill} change={change} />
        )}
        <DateBox
          id={BOXES.date}
          label={t('common.date')}
          value={bill.date}
          onChange={(date) => change((bill) => withDate(bill, date))}
        />
        {hasDueDate(bill) && (
          <DateBox
            label={t('documents.dueDate')}
            value={bill.dueDate ?? null}
            onChange={setDueDate}
            onClear={setDueDate}
          />
        )}
      </Group>
      {bill.kind === 'purchaseBill' && (
        <OtherBillBoxes
          label={t('documents.editor.supplierNumber')}
          autoFocus={firstBox(bill) === 'supplierNumber'}
          value={bill.supplierBill ?? blank}
          onChange={(supplierBill) => change((bill) => ({ ...bill, supplierBill }))}
        />
      )}
      {DOCUMENT_RULES[bill.kind].isReturn && !bill.returnable && (
        <OtherBillBoxes
          label={t('documents.editor.originalNumber')}
          value={bill.original ?? blank}
          onChange={(typed) => change((bill) => ({ ...bill, original: { ...typed, id: null } }))}
        />
      )}
    </Card>
  );
}
