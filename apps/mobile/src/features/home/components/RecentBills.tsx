import { router } from 'expo-router';

import { Button, Card, Column, IconTile, Loaded, Row, Section, Text } from '@/components';
import { BillCard } from '@/features/documents/components/BillCard';
import { useText } from '@/providers/text';

import { useRecentBills } from '../hooks/useHome';

import type { ReactNode } from 'react';

function FirstInvoice(): ReactNode {
  const t = useText();
  return (
    <Card>
      <Row>
        <IconTile icon="receipt-outline" size={48} />
        <Column gap="none" fill>
          <Text variant="strong">{t('home.empty.title')}</Text>
          <Text variant="small" tone="secondary">
            {t('home.empty.message')}
          </Text>
        </Column>
      </Row>
      <Button
        label={t('home.empty.action')}
        onPress={() => router.push('/edit-document?kind=invoice')}
      />
    </Card>
  );
}

export function RecentBills(): ReactNode {
  const t = useText();
  const recent = useRecentBills();
  if (recent.data?.length === 0) return <FirstInvoice />;

  return (
    <Section
      title={t('home.recentBills')}
      action={{ label: t('common.seeAll'), onPress: () => router.navigate('/books?tab=bills') }}
    >
      <Loaded query={recent}>
        {(bills) => bills.map((bill) => <BillCard key={bill.id} bill={bill} />)}
      </Loaded>
    </Section>
  );
}
