import { type ReactNode, useState } from 'react';

import { Button, DateInput, Input, Sheet } from '@/components';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';

import type { TypedLine } from '../hooks/useKhataLine';

interface LineDetailsSheetProps {
  line: TypedLine;
  onChange: (changes: Partial<TypedLine>) => void;
  onClose: () => void;
}

export function LineDetailsSheet({ line, onChange, onClose }: LineDetailsSheetProps): ReactNode {
  const t = useText();
  const today = useToday();
  // A sheet draws one render late, so the input keeps its own text.
  const [firstNote] = useState(line.note);

  return (
    <Sheet
      title={t('payments.noteAndDate')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Input
        label={t('common.note')}
        defaultValue={firstNote}
        onChangeText={(note) => onChange({ note })}
      />
      <DateInput
        label={t('common.date')}
        value={line.date ?? today}
        onChange={(date) => onChange({ date })}
      />
    </Sheet>
  );
}
