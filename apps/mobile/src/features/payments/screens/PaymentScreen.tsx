import { router } from 'expo-router';

import {
  Button,
  Card,
  Column,
  Divider,
  FigureRow,
  IconButton,
  IconTile,
  LoadedScreen,
  Row,
  Screen,
  Section,
  Text,
} from '@/components';
import { useDeleteEntry } from '@/features/banking/hooks/useDeleteEntry';
import { usePdf } from '@/features/printing/hooks/usePdf';
import { useRouteId } from '@/navigation/useRouteId';
import { useServices } from '@/providers/services';
import { useText } from '@/providers/text';
import { type PaymentReceipt, paymentReceiptHtml, paymentReceiptText } from '@bahi/core/payments';

import { usePaymentReceipt } from '../hooks/usePayment';

import type { ReactNode } from 'react';

function ShareButtons({ receipt }: { receipt: PaymentReceipt }): ReactNode {
  const t = useText();
  const pdf = usePdf();
  const { sharing } = useServices();
  const { title, party } = receipt;

  return (
    <Row align="stretch">
      <Button
        fill
        variant="tinted"
        icon="share-social-outline"
        label={t('payments.receipt.share')}
        onPress={() =>
          pdf.share({ name: `${title} ${party.name}`, html: paymentReceiptHtml(receipt) })
        }
      />
      <Button
        fill
        icon="logo-whatsapp"
        label={t('payments.receipt.send')}
        onPress={() =>
          sharing.sendMessage({ phone: party.phone, text: paymentReceiptText(receipt) })
        }
      />
    </Row>
  );
}

function Receipt({ receipt }: { receipt: PaymentReceipt }): ReactNode {
  const t = useText();
  const remove = useDeleteEntry();
  const { payment, title, amount, facts, billsTitle, bills } = receipt;

  const actions = (
    <>
      <IconButton
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => router.push(`/edit-payment?id=${payment.id}`)}
      />
      <IconButton
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => remove(payment.id)}
      />
    </>
  );

  return (
    <Screen title={title} actions={actions} footer={<ShareButtons receipt={receipt} />}>
      <Card>
        <Column gap="sm" align="center">
          <IconTile icon="checkmark" tone="good" size={56} />
          <Text variant="headline" numberOfLines={1} adjustsFontSizeToFit>
            {amount}
          </Text>
        </Column>
        <Divider />
        {facts.map((fact) => (
          <FigureRow key={fact.label} {...fact} />
        ))}
      </Card>
      {bills.length > 0 && (
        <Section title={billsTitle}>
          <Card>
            {bills.map((bill, index) => (
              <FigureRow key={index} {...bill} />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}

export function PaymentScreen(): ReactNode {
  const query = usePaymentReceipt(useRouteId());
  return <LoadedScreen query={query}>{(receipt) => <Receipt receipt={receipt} />}</LoadedScreen>;
}
