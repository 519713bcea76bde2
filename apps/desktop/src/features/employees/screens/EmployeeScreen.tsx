import { type ReactNode, useState } from 'react';
import { IoArchiveOutline, IoCashOutline, IoCreateOutline } from 'react-icons/io5';
import { useParams } from 'react-router';

import { Button, Loaded, MoreMenu, Page } from '@/components';
import { useBooksAction, useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import { type EmployeeRow, getEmployee, setEmployeeArchived } from '@bahi/core/payroll';
import { dotted, formatPhone } from '@bahi/core/text';

import { AdvanceDialog } from '../components/AdvanceDialog';
import { EmployeeDialog } from '../components/EmployeeDialog';
import { EmployeeFigures } from '../components/EmployeeFigures';
import { EmployeeStatus } from '../components/EmployeeStatus';
import { EntriesTable } from '../components/EntriesTable';

function Actions({ employee }: { employee: EmployeeRow }): ReactNode {
  const t = useText();
  const setArchived = useBooksAction(setEmployeeArchived);
  const [dialog, setDialog] = useState<'edit' | 'advance' | null>(null);
  const close = (): void => setDialog(null);
  const { id, archived } = employee;

  return (
    <>
      <EmployeeStatus employee={employee} />
      <Button
        variant="default"
        icon={IoCreateOutline}
        label={t('common.edit')}
        onClick={() => setDialog('edit')}
      />
      {!archived && (
        <Button
          icon={IoCashOutline}
          label={t('payroll.entries.given')}
          onClick={() => setDialog('advance')}
        />
      )}
      <MoreMenu
        actions={[
          {
            label: t(archived ? 'common.unarchive' : 'common.archive'),
            icon: IoArchiveOutline,
            onClick: () => setArchived(id, !archived),
          },
        ]}
      />
      {dialog === 'edit' && <EmployeeDialog employee={employee} onClose={close} />}
      {dialog === 'advance' && <AdvanceDialog employee={employee} onClose={close} />}
    </>
  );
}

export function EmployeeScreen(): ReactNode {
  const t = useText();
  const { id = '' } = useParams();
  const query = useBooksQuery(['employee', id], (books) => getEmployee(books, id));
  const { data } = query;

  return (
    <Page
      title={data?.name ?? t('payroll.employee')}
      subtitle={data && dotted(data.job, formatPhone(data.phone))}
      back="/employees"
      actions={data && <Actions employee={data} />}
    >
      <Loaded query={query}>
        {(employee) => (
          <>
            <EmployeeFigures employee={employee} />
            <EntriesTable employeeId={employee.id} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
