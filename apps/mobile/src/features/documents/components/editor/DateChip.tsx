import { type ReactNode, useState } from 'react';

import { Chip } from '@/components';
import { useServices } from '@/providers/services';
import { useText } from '@/providers/text';
import { type Day, formatDay } from '@bahi/core/dates';
import { type Editing, withDate } from '@bahi/core/documents';

export function DateChip({ bill, change }: Editing): ReactNode {
  const t = useText();
  const { DatePicker } = useServices();
  const [open, setOpen] = useState(false);

  function pick(day: Day): void {
    setOpen(false);
    change((bill) => withDate(bill, day));
  }

  return (
    <>
      <Chip icon="calendar-outline" label={formatDay(bill.date)} onPress={() => setOpen(true)} />
      {open && (
        <DatePicker
          title={t('common.date')}
          value={bill.date}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
