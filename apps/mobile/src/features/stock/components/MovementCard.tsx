import { router } from 'expo-router';

import { ListCard, Text } from '@/components';
import { recordLink } from '@/navigation/record-link';
import { useText } from '@/providers/text';
import { formatDay } from '@bahi/core/dates';
import { formatQuantity } from '@bahi/core/money';
import { changeText, type Movement, movementTitle } from '@bahi/core/stock';
import { dotted } from '@bahi/core/text';

import { toneOfChange } from './tone-of-change';

import type { ReactNode } from 'react';

export function MovementCard({ movement }: { movement: Movement }): ReactNode {
  const t = useText();
  const { date, number, partyName, change, moved, balance } = movement;
  const dateAndNumber = dotted(formatDay(date), number);
  const link = recordLink(movement);

  return (
    <ListCard
      leading={null}
      title={movementTitle(movement, t)}
      subtitle={partyName ? `${dateAndNumber}\n${partyName}` : dateAndNumber}
      value={change === 0 ? formatQuantity(moved) : changeText(change)}
      valueTone={toneOfChange(change)}
      trailing={
        <Text variant="small" tone="secondary">
          {t('stock.balance', { stock: formatQuantity(balance) })}
        </Text>
      }
      onPress={link ? () => router.push(link) : undefined}
    />
  );
}
