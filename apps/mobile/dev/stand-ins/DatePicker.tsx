import { type ReactNode, useState } from 'react';

import { Button, Sheet } from '@/components';
import { useText } from '@/providers/text';

import type { DatePickerProps } from '@/services/dates/types';

export function DatePicker({ title, value, onPick, onClose }: DatePickerProps): ReactNode {
  const t = useText();
  const [day, setDay] = useState(value);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} disabled={!day} onPress={() => onPick(day)} />}
    >
      <input
        type="date"
        defaultValue={value}
        onChange={(event) => setDay(event.target.value)}
        style={{ fontSize: 18, padding: 12 }}
      />
    </Sheet>
  );
}
