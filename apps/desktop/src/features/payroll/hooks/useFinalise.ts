import { confirm } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { finalisePayroll, type Payroll, type PayRow } from '@bahi/core/payroll';
import { monthName } from '@bahi/i18n';

/** Asks, and then finalises one employee's month or everyone's. */
export function useFinalise({ month, hasDaysToCome }: Payroll): (row?: PayRow) => Promise<void> {
  const t = useText();
  const finalise = useBooksAction(finalisePayroll);

  return async (row) => {
    const warnings = hasDaysToCome ? [t('payroll.daysToCome')] : [];
    const agreed = await confirm({
      title: row?.employee.name ?? monthName(t, month),
      message: [t('payroll.finaliseHint'), ...warnings].join('\n\n'),
      confirmLabel: t('payroll.finalise'),
    });
    if (agreed) await finalise(month, row?.employee.id);
  };
}
