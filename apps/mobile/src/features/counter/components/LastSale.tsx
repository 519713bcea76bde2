import { router } from 'expo-router';

import { Button, Column, Icon, IconTile, Row, Tappable, Text, useAnnouncement } from '@/components';
import { useReceipt } from '@/features/printing/hooks/useReceipt';
import { useText } from '@/providers/text';
import { layout } from '@/theme';
import { changeGiven } from '@bahi/core/counter';
import { formatRupees } from '@bahi/core/money';

import { Outcome } from './Outcome';

import type { Saved } from '@bahi/core/books';
import type { Document } from '@bahi/core/records';
import type { ReactNode } from 'react';

/** Offers the receipt without asking for a tap: the next customer's first item takes its place. */
export function LastSale({ sale }: { sale: Saved<Document> }): ReactNode {
  const t = useText();
  const receipt = useReceipt();
  const change = changeGiven(sale);
  const sold = t('counter.sold', { amount: formatRupees(sale.grandTotal) });
  useAnnouncement(sold);

  return (
    <Column gap="sm">
      <Tappable onPress={() => router.push(`/document/${sale.id}`)}>
        <Row>
          <IconTile icon="checkmark" tone="good" size={48} />
          <Text variant="strong" style={layout.fill}>
            {sold}
          </Text>
          <Icon name="chevron-forward" />
        </Row>
      </Tappable>
      {change > 0 && <Outcome tone="good" label={t('counter.pay.change')} amount={change} />}
      <Row gap="sm">
        <Button
          fill
          variant="tinted"
          icon="print-outline"
          label={t('common.print')}
          onPress={() => receipt.print(sale.id)}
        />
        <Button
          fill
          variant="tinted"
          icon="share-social-outline"
          label={t('common.share')}
          onPress={() => receipt.share(sale.id)}
        />
      </Row>
    </Column>
  );
}
