import { SimpleGrid } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { IoCreateOutline, IoLogoWhatsapp, IoPrintOutline } from 'react-icons/io5';
import { useNavigate, useParams } from 'react-router';

import { Button, Card, FigureRow, LoadedPage, Page } from '@/components';
import { useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import { printHtml } from '@/services/print';
import { sendMessage } from '@/services/whatsapp';
import {
  getPaymentReceipt,
  type PaymentReceipt,
  paymentReceiptHtml,
  paymentReceiptText,
} from '@bahi/core/payments';

import { DeleteButton } from '../components/DeleteButton';
import { PaymentDialog } from '../components/PaymentDialog';

function Receipt({ receipt }: { receipt: PaymentReceipt }): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const [editing, setEditing] = useState(false);
  const { payment, party, title, amount, facts, billsTitle, bills } = receipt;
  const khata = `/party/${payment.partyId}`;

  const actions = (
    <>
      <DeleteButton id={payment.id} onDeleted={() => navigate(khata, { replace: true })} />
      <Button
        variant="default"
        icon={IoCreateOutline}
        label={t('common.edit')}
        onClick={() => setEditing(true)}
      />
      <Button
        variant="default"
        icon={IoLogoWhatsapp}
        label={t('payments.receipt.send')}
        onClick={() => sendMessage({ phone: party.phone, text: paymentReceiptText(receipt) })}
      />
      <Button
        icon={IoPrintOutline}
        label={t('common.print')}
        onClick={() => printHtml(paymentReceiptHtml(receipt))}
      />
    </>
  );

  return (
    <Page title={title} subtitle={party.name} back={khata} actions={actions}>
      <SimpleGrid cols={2} spacing="sm">
        <Card>
          <FigureRow strong label={t('common.amount')} value={amount} />
          {facts.map((fact) => (
            <FigureRow key={fact.label} {...fact} />
          ))}
        </Card>
        {bills.length > 0 && (
          <Card title={billsTitle}>
            {bills.map((bill, index) => (
              <FigureRow key={index} {...bill} />
            ))}
          </Card>
        )}
      </SimpleGrid>
      {editing && (
        <PaymentDialog
          id={payment.id}
          direction={payment.direction}
          onClose={() => setEditing(false)}
        />
      )}
    </Page>
  );
}

export function PaymentScreen(): ReactNode {
  const t = useText();
  const { id = '' } = useParams();
  const query = useBooksQuery(['paymentReceipt', id], (books) => getPaymentReceipt(books, id, t));
  return <LoadedPage query={query}>{(receipt) => <Receipt receipt={receipt} />}</LoadedPage>;
}
