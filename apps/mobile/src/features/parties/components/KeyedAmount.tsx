import { type ReactNode, useState } from 'react';

import { Chip, Column, IconButton, Row, Text, useAnnouncement } from '@/components';
import { useText } from '@/providers/text';
import { formatDay } from '@bahi/core/dates';
import { formatRupees, moneyText, type Paise } from '@bahi/core/money';
import { formatKeyed } from '@bahi/core/payments';
import { dotted } from '@bahi/core/text';

import { LineDetailsSheet } from './LineDetailsSheet';

import type { TypedLine } from '../hooks/useKhataLine';

interface KeyedAmountProps {
  line: TypedLine;
  due: Paise;
  onChange: (changes: Partial<TypedLine>) => void;
}

/** Above the keys: the amount so far, with its note and date. */
export function KeyedAmount({ line, due, onChange }: KeyedAmountProps): ReactNode {
  const t = useText();
  const [showsDetails, setShowsDetails] = useState(false);
  const amount = formatKeyed(line.amount);
  const details = dotted(line.date && formatDay(line.date), line.note);
  useAnnouncement(line.amount && amount);

  return (
    <Row gap="xs">
      <Column gap="none" fill>
        <Text
          variant="headline"
          tone={line.amount ? 'text' : 'placeholder'}

          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {amount}
        </Text>
        {details !== '' && (
          <Text variant="small" tone="secondary" numberOfLines={1}>
            {details}
          </Text>
        )}
      </Column>
      {line.amount === '' && due > 0 && (
        <Column style={{ maxWidth: '60%' }}>
          <Chip
            label={t('payments.allDue', { amount: formatRupees(due) })}
            onPress={() => onChange({ amount: moneyText(due) })}
          />
        </Column>
      )}
      <IconButton
        icon="create-outline"
        label={t('payments.noteAndDate')}
        onPress={() => setShowsDetails(true)}
      />
      {showsDetails && (
        <LineDetailsSheet line={line} onChange={onChange} onClose={() => setShowsDetails(false)} />
      )}
    </Row>
  );
}
