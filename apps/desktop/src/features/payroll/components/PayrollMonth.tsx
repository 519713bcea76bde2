import { Box, Group, SimpleGrid, Text } from '@mantine/core';

import { FigureCard, Pill, Segments, showError } from '@/components';
import { NobodyThisMonth } from '@/features/employees/components/NobodyThisMonth';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { formatMoney } from '@bahi/core/money';
import { type Payroll, setPayBasis } from '@bahi/core/payroll';
import { PAY_BASES } from '@bahi/core/records';

import { PayrollActions } from './PayrollActions';
import { PayTable } from './PayTable';

import type { ReactNode } from 'react';

export function PayrollMonth({ payroll }: { payroll: Payroll }): ReactNode {
  const t = useText();
  const setBasis = useBooksAction(setPayBasis);
  const { month, basis, rows, totals } = payroll;
  if (rows.length === 0) return <NobodyThisMonth />;

  const hasDrafts = rows.some((row) => row.status === 'draft');
  return (
    <>
      <SimpleGrid cols={4} spacing="sm">
        <FigureCard label={t('payroll.figures.cost')} value={formatMoney(totals.cost)} />
        <FigureCard label={t('payroll.figures.net')} value={formatMoney(totals.net)} />
        <FigureCard
          label={t('printing.paper.paid')}
          value={formatMoney(totals.paid)}
          tone={totals.paid > 0 ? 'good' : undefined}
        />
        <FigureCard
          label={t('payroll.salaryDue')}
          value={formatMoney(totals.due)}
          tone={totals.due > 0 ? 'warning' : undefined}
        />
      </SimpleGrid>
      <Group gap="xs" justify="flex-end">
        <Box mr="auto">
          {hasDrafts ? (
            <Segments
              options={PAY_BASES.map((value) => ({ value, label: t(`payroll.bases.${value}`) }))}
              value={basis}
              onChange={(chosen) => setBasis(month, chosen).catch(showError)}
            />
          ) : (
            <Pill label={t(`payroll.bases.${basis}`)} tone="neutral" />
          )}
        </Box>
        <PayrollActions payroll={payroll} />
      </Group>
      <PayTable payroll={payroll} />
      <Group justify="space-between" c="dimmed" px="md">
        {hasDrafts && <Text size="sm">{t('payroll.rowHint')}</Text>}
        <Text size="sm">{t('payroll.noStatutory')}</Text>
      </Group>
    </>
  );
}
