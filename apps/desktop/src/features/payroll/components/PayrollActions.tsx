import { type ReactNode, useState } from 'react';
import {
  IoCashOutline,
  IoLockClosedOutline,
  IoLockOpenOutline,
  IoPrintOutline,
} from 'react-icons/io5';

import { Button } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { type Payroll, reopenPayroll } from '@bahi/core/payroll';

import { PayDialog } from './PayDialog';
import { useFinalise } from '../hooks/useFinalise';
import { usePayrollPaper } from '../hooks/usePayrollPaper';

/** What can be done with the whole month. */
export function PayrollActions({ payroll }: { payroll: Payroll }): ReactNode {
  const t = useText();
  const { month, rows, totals } = payroll;
  const { printPayslips, printRegister } = usePayrollPaper(month);
  const finalise = useFinalise(payroll);
  const reopen = useBooksAction(reopenPayroll);
  const [paying, setPaying] = useState(false);
  const hasDrafts = rows.some((row) => row.status === 'draft');
  const hasPayslips = rows.some((row) => row.status !== 'draft');

  return (
    <>
      <Button
        variant="default"
        icon={IoPrintOutline}
        label={t('payroll.register')}
        onClick={() => printRegister(rows)}
      />
      {hasPayslips && (
        <>
          <Button
            variant="default"
            icon={IoPrintOutline}
            label={t('payroll.payslips')}
            onClick={() => printPayslips(rows)}
          />
          <Button
            variant="default"
            icon={IoLockOpenOutline}
            label={t('reports.gstr1.reopen')}
            onClick={() => reopen(month)}
          />
        </>
      )}
      {totals.due > 0 && !hasDrafts && (
        <Button
          icon={IoCashOutline}
          label={t('payroll.payEveryone')}
          onClick={() => setPaying(true)}
        />
      )}
      {hasDrafts && (
        <Button
          icon={IoLockClosedOutline}
          label={t('payroll.finalise')}
          onClick={() => finalise()}
        />
      )}
      {paying && <PayDialog payroll={payroll} onClose={() => setPaying(false)} />}
    </>
  );
}
