import {
  IoCashOutline,
  IoCreateOutline,
  IoLockClosedOutline,
  IoLockOpenOutline,
  IoPersonOutline,
  IoPrintOutline,
} from 'react-icons/io5';
import { useNavigate } from 'react-router';

import { MoreMenu } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { type Payroll, type PayRow, reopenPayroll } from '@bahi/core/payroll';

import { useFinalise } from '../hooks/useFinalise';
import { usePayrollPaper } from '../hooks/usePayrollPaper';

import type { ReactNode } from 'react';

interface PayRowMenuProps {
  payroll: Payroll;
  row: PayRow;
  /** Edits a draft, or pays a payslip. */
  onOpen: () => void;
}

export function PayRowMenu({ payroll, row, onOpen }: PayRowMenuProps): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const { printPayslips } = usePayrollPaper(payroll.month);
  const finalise = useFinalise(payroll);
  const reopen = useBooksAction(reopenPayroll);
  const { id } = row.employee;
  const isDraft = row.status === 'draft';

  return (
    <MoreMenu
      actions={[
        isDraft && { label: t('common.edit'), icon: IoCreateOutline, onClick: onOpen },
        isDraft && {
          label: t('payroll.finalise'),
          icon: IoLockClosedOutline,
          onClick: () => finalise(row),
        },
        row.due > 0 && { label: t('documents.actions.pay'), icon: IoCashOutline, onClick: onOpen },
        !isDraft && {
          label: t('payroll.entries.payslip'),
          icon: IoPrintOutline,
          onClick: () => printPayslips([row]),
        },
        !isDraft && {
          label: t('reports.gstr1.reopen'),
          icon: IoLockOpenOutline,
          onClick: () => reopen(payroll.month, id),
        },
        {
          label: t('payroll.employee'),
          icon: IoPersonOutline,
          onClick: () => navigate(`/employees/${id}`),
        },
      ]}
    />
  );
}
