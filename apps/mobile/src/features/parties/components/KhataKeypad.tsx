import { type ReactNode, useState } from 'react';

import { Chip, Column, IconButton, Row, Text } from '@/components';
import { useText } from '@/providers/text';
import { formatDay } from '@bahi/core/dates';
import { formatRupees, moneyText } from '@bahi/core/money';
import { dotted } from '@bahi/core/text';

import { AmountKeys } from './AmountKeys';
import { GaveOrGotButton } from './GaveOrGotButton';
import { LineDetailsSheet } from './LineDetailsSheet';
import { useKhataLine } from '../hooks/useKhataLine';

import type { Standing } from '@bahi/core/parties';

const DIRECTIONS = ['gave', 'got'] as const;

export function KhataKeypad({ standing }: { standing: Standing }): ReactNode {
  const t = useText();
  const { line, change, save } = useKhataLine(standing.party);
  const [showsDetails, setShowsDetails] = useState(false);
  const { due } = standing;
  const details = dotted(line.date && formatDay(line.date), line.note);

  return (
    <>
      <Row gap="xs">
        <Column gap="none" fill>
          <Text
            aria-live="polite"
            variant="headline"
            tone={line.amount ? 'text' : 'placeholder'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            ₹{line.amount || '0'}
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
              onPress={() => change({ amount: moneyText(due) })}
            />
          </Column>
        )}
        <IconButton
          icon="create-outline"
          label={t('payments.noteAndDate')}
          onPress={() => setShowsDetails(true)}
        />
      </Row>
      <AmountKeys amount={line.amount} onChange={(amount) => change({ amount })} />
      <Row gap="sm" align="stretch">
        {DIRECTIONS.map((direction) => (
          <GaveOrGotButton
            key={direction}
            direction={direction}
            handed={line[direction]}
            onHanded={(handed) => change({ [direction]: handed })}
            onPress={() => save(direction)}
          />
        ))}
      </Row>
      {showsDetails && (
        <LineDetailsSheet line={line} onChange={change} onClose={() => setShowsDetails(false)} />
      )}
    </>
  );
}
