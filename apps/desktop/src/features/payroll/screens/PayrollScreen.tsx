import { Navigate, useLocation } from 'react-router';

import { Loaded, MonthStepper, Page } from '@/components';
import { useMonthParam } from '@/features/attendance/hooks/useMonthParam';
import { useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import { getPayroll, monthToPay } from '@bahi/core/payroll';

import { PayrollMonth } from '../components/PayrollMonth';

import type { Month } from '@bahi/core/dates';
import type { ReactNode } from 'react';

/** Decided afresh on each visit and then kept in the address, so paying a month does not leave it. */
function GoToMonthToPay(): ReactNode {
  const query = useBooksQuery(['monthToPay', useLocation().key], monthToPay);
  return <Loaded query={query}>{(month) => <Navigate replace to={`?month=${month}`} />}</Loaded>;
}

function ChosenMonth({ month }: { month: Month }): ReactNode {
  const query = useBooksQuery(['payroll', month], (books) => getPayroll(books, month));
  return (
    <Loaded query={query}>
      {(payroll) => <PayrollMonth key={payroll.month} payroll={payroll} />}
    </Loaded>
  );
}

export function PayrollScreen(): ReactNode {
  const t = useText();
  const [month, setMonth] = useMonthParam();

  return (
    <Page
      title={t('desktop.payroll')}
      actions={month && <MonthStepper value={month} onChange={setMonth} />}
    >
      {month ? <ChosenMonth month={month} /> : <GoToMonthToPay />}
    </Page>
  );
}
