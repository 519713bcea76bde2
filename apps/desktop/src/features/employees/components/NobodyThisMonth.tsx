import { type ReactNode, useState } from 'react';
import { IoAdd, IoPeopleOutline } from 'react-icons/io5';

import { Card, EmptyState } from '@/components';
import { useText } from '@/providers/text';

import { EmployeeDialog } from './EmployeeDialog';

export function NobodyThisMonth(): ReactNode {
  const t = useText();
  const [adding, setAdding] = useState(false);

  return (
    <Card>
      <EmptyState
        icon={IoPeopleOutline}
        title={t('payroll.nobodyThisMonth')}
        message={t('payroll.emptyHint')}
        action={{ label: t('payroll.addEmployee'), icon: IoAdd, onClick: () => setAdding(true) }}
      />
      {adding && <EmployeeDialog onClose={() => setAdding(false)} />}
    </Card>
  );
}
