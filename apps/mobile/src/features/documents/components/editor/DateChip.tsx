import { type ReactNode, useState } from 'react';

import { Chip, useIsNarrow } from '@/components';
import { useServices } from '@/providers/services';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import { type Day, formatDay } from '@bahi/core/dates';
import { type Editing, withDate } from '@bahi/core/documents';

/** It shares the header with the title, so it says as little as it can. */
export function DateChip({ bill, change }: Editing): ReactNode {
  const t = useText();
  const { DatePicker } = useServices();
  const [open, setOpen] = useState(false);
  const isNarrow = useIsNarrow();
  const isToday = useToday() === bill.date;

  function pick(day: Day): void {
    setOpen(false);
    change((bill) => withDate(bill, day));
  }

  return (
    <>
      <Chip
        icon={isNarrow && !isToday ? undefined : 'calendar-outline'}
        label={isToday ? t('common.today') : formatDay(bill.date)}
        onPress={() => setOpen(true)}
      />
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
