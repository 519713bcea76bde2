import { Divider, Group, NavLink, Stack, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { IoChevronForward } from 'react-icons/io5';
import { Link } from 'react-router';

import { Card } from '@/components';
import { PaymentDialog } from '@/features/payments/components/PaymentDialog';
import { useText } from '@/providers/text';
import { type Day, formatDay } from '@bahi/core/dates';
import { isPurchase } from '@bahi/core/documents';
import { formatRupees, type Paise } from '@bahi/core/money';
import { dotted } from '@bahi/core/text';

import { useBillActions } from '../hooks/useBillActions';
import { billLink } from '../links';
import { ShortcutButton } from './ShortcutButton';
import { StatusPill } from './StatusPill';

import type { BillInView } from '../hooks/useBills';

interface TieProps {
  to: string;
  label: string;
  date: Day;
  amount: Paise;
}

function Tie({ date, amount, ...link }: TieProps): ReactNode {
  return (
    <NavLink
      component={Link}
      bdrs="md"
      description={dotted(formatDay(date), formatRupees(amount))}
      rightSection={<IoChevronForward aria-hidden />}
      {...link}
    />
  );
}

/** A bill's status, what can be done with it, and the bills and payments that it is tied to. */
export function StandingPanel({ document, standing }: BillInView): ReactNode {
  const t = useText();
  const [paying, setPaying] = useState(false);
  const actions = useBillActions({ document, standing }, () => setPaying(true));
  const { status, total, due, dueDate, linked, payments, nextStep } = standing;
  const amount = formatRupees(due);

  return (
    <Stack gap="sm">
      <Card p="xs">
        <Stack gap={0} px="xs" pt={4}>
          <Group justify="space-between" gap={4}>
            <Text fz={24} fw={700}>
              {formatRupees(total)}
            </Text>
            <StatusPill status={status} />
          </Group>
          {due > 0 && (
            <Text size="sm" c="dimmed">
              {dueDate
                ? t('documents.dueBy', { amount, date: formatDay(dueDate) })
                : t('documents.list.due', { amount })}
            </Text>
          )}
        </Stack>
        <Divider color="var(--divider)" />
        <Stack gap={2}>
          {actions.map(({ name, ...action }) => (
            <ShortcutButton
              key={name}
              variant={name === nextStep ? 'light' : 'subtle'}
              px="xs"
              fw={500}
              ta="left"
              styles={{ label: { flex: 1 } }}
              {...action}
            />
          ))}
        </Stack>
      </Card>
      {linked.length + payments.length > 0 && (
        <Card p={4}>
          <div>
            {linked.map((bill) => (
              <Tie
                key={bill.id}
                to={billLink(bill)}
                label={`${t(`common.kinds.${bill.kind}`)} ${bill.number}`}
                date={bill.date}
                amount={bill.total}
              />
            ))}
            {payments.map(({ id, ...payment }) => (
              <Tie key={id} to={`/payment/${id}`} label={t('documents.payment')} {...payment} />
            ))}
          </div>
        </Card>
      )}
      {paying && (
        <PaymentDialog
          direction={isPurchase(document) ? 'out' : 'in'}
          partyId={document.party?.id}
          billId={document.id}
          onClose={() => setPaying(false)}
        />
      )}
    </Stack>
  );
}
