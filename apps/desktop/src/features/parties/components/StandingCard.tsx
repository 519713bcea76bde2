import { Box, Group, Space, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { IoArrowDown, IoArrowUp, IoLogoWhatsapp } from 'react-icons/io5';

import { Button, Card, Pill } from '@/components';
import { GaveOrGotDialog } from '@/features/payments/components/GaveOrGotDialog';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { sendMessage } from '@/services/whatsapp';
import { formatRupees } from '@bahi/core/money';
import {
  BALANCE_TONES,
  noteReminded,
  sideOfBalance,
  type Standing,
  writeReminder,
} from '@bahi/core/parties';

import type { GaveOrGot } from '@bahi/core/payments';

export function StandingCard({
  party,
  balance,
  due,
  overdue,
  advance,
  overLimit,
}: Standing): ReactNode {
  const t = useText();
  const [entering, setEntering] = useState<GaveOrGot | null>(null);
  const side = sideOfBalance(balance);
  const label = t(balance === 0 ? 'parties.settled' : `common.${side}`);

  const remind = useBooksAction(async (books) => {
    sendMessage(await writeReminder(books, party.id, t));
    await noteReminded(books, party.id);
  });

  return (
    <Card>
      <Group gap="xs">
        <Box role="group" aria-label={label} mr="sm">
          <Box c="dimmed">{label}</Box>
          <Text
            fz={28}
            fw={700}
            lh={1.2}
            c={balance === 0 ? undefined : `var(--${BALANCE_TONES[side]})`}
          >
            {formatRupees(Math.abs(balance))}
          </Text>
        </Box>
        {overdue > 0 && (
          <Pill tone="bad" label={t('parties.overdue', { amount: formatRupees(overdue) })} />
        )}
        {advance > 0 && (
          <Pill tone="brand" label={t('parties.advance', { amount: formatRupees(advance) })} />
        )}
        {overLimit && (
          <Pill
            tone="warning"
            label={t('parties.overLimit', { amount: formatRupees(party.creditLimit ?? 0) })}
          />
        )}
        {party.archived && <Pill tone="neutral" label={t('common.archived')} />}
        <Space flex={1} />
        {balance > 0 && due > 0 && (
          <Button
            variant="light"
            icon={IoLogoWhatsapp}
            label={t('parties.remind')}
            onClick={remind}
          />
        )}
        <Button
          variant="light"
          tone="bad"
          icon={IoArrowUp}
          label={t('parties.gave')}
          onClick={() => setEntering('gave')}
        />
        <Button
          variant="light"
          tone="good"
          icon={IoArrowDown}
          label={t('parties.got')}
          onClick={() => setEntering('got')}
        />
      </Group>
      {entering && (
        <GaveOrGotDialog party={party} direction={entering} onClose={() => setEntering(null)} />
      )}
    </Card>
  );
}
