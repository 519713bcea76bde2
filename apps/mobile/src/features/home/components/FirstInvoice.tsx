import { Button, Card, Column, IconTile, Row, Text } from '@/components';
import { openEditor } from '@/features/documents/links';
import { useText } from '@/providers/text';

import { useRecentBills } from '../hooks/useHome';

import type { ReactNode } from 'react';

/** Shown until there is a bill. */
export function FirstInvoice(): ReactNode {
  const t = useText();
  if (useRecentBills().data?.length !== 0) return null;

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
      <Button label={t('home.empty.action')} onPress={() => openEditor({ kind: 'invoice' })} />
    </Card>
  );
}
