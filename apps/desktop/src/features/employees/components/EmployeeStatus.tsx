import { Pill } from '@/components';
import { useText } from '@/providers/text';

import type { EmployeeRow } from '@bahi/core/payroll';
import type { ReactNode } from 'react';

/** Nothing for someone who still works here. */
export function EmployeeStatus({ employee }: { employee: EmployeeRow }): ReactNode {
  const t = useText();
  if (employee.archived) return <Pill label={t('common.archived')} tone="neutral" />;
  return employee.hasLeft && <Pill label={t('payroll.hasLeft')} tone="neutral" />;
}
