import { type ReactNode, useState } from 'react';
import {
  IoArchiveOutline,
  IoArrowUndoOutline,
  IoCashOutline,
  IoCreateOutline,
  IoDocumentTextOutline,
  IoReceiptOutline,
} from 'react-icons/io5';
import { useNavigate } from 'react-router';

import { Button, MoreMenu } from '@/components';
import { entryLink } from '@/features/documents/links';
import { PaymentDialog } from '@/features/payments/components/PaymentDialog';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { setPartyArchived, USUAL_TRADE } from '@bahi/core/parties';

import { PartyDialog } from './PartyDialog';
import { StatementDialog } from './StatementDialog';

import type { Saved } from '@bahi/core/books';
import type { Party } from '@bahi/core/records';

export function KhataActions({
  party: { id, type, archived },
}: {
  party: Saved<Party>;
}): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const setArchived = useBooksAction(setPartyArchived);
  const [dialog, setDialog] = useState<'statement' | 'payment' | 'refund' | 'edit' | null>(null);
  const close = (): void => setDialog(null);
  const trade = USUAL_TRADE[type];

  return (
    <>
      <Button
        variant="default"
        icon={IoDocumentTextOutline}
        label={t('parties.statement.title')}
        onClick={() => setDialog('statement')}
      />
      <Button
        variant="default"
        icon={IoReceiptOutline}
        label={t('parties.newBill')}
        onClick={() => navigate(entryLink({ kind: trade.bill, partyId: id }))}
      />
      <Button
        icon={IoCashOutline}
        label={t(`payments.title.${trade.payment}`)}
        onClick={() => setDialog('payment')}
      />
      <MoreMenu
        actions={[
          { icon: IoCreateOutline, label: t('common.edit'), onClick: () => setDialog('edit') },
          {
            icon: IoArrowUndoOutline,
            label: t('payments.refund'),
            onClick: () => setDialog('refund'),
          },
          {
            icon: IoArchiveOutline,
            label: t(archived ? 'common.unarchive' : 'common.archive'),
            onClick: () => setArchived(id, !archived),
          },
        ]}
      />
      {dialog === 'statement' && <StatementDialog partyId={id} onClose={close} />}
      {dialog === 'edit' && <PartyDialog id={id} type={type} onClose={close} />}
      {(dialog === 'payment' || dialog === 'refund') && (
        <PaymentDialog direction={trade[dialog]} partyId={id} onClose={close} />
      )}
    </>
  );
}
