import { SimpleGrid } from '@mantine/core';

import { FigureCard } from '@/components';
import { useText } from '@/providers/text';
import { formatRupees } from '@bahi/core/money';

import type { EmployeeRow } from '@bahi/core/payroll';
import type { ReactNode } from 'react';

export function EmployeeFigures({ employee }: { employee: EmployeeRow }): ReactNode {
  const t = useText();
  const { paidPer, wageNow, leaveLeft, leaveAllowance, advanceOwed, salaryDue } = employee;

  return (
    <SimpleGrid cols={4} spacing="sm">
      <FigureCard label={t(`payroll.wages.${paidPer}`)} value={formatRupees(wageNow)} />
      <FigureCard label={t('payroll.leaveLeft')} value={`${leaveLeft} / ${leaveAllowance}`} />
      <FigureCard label={t('payroll.advanceOwed')} value={formatRupees(advanceOwed)} />
      <FigureCard
        label={t('payroll.salaryDue')}
        value={formatRupees(salaryDue)}
        tone={salaryDue > 0 ? 'warning' : undefined}
      />
    </SimpleGrid>
  );
}
