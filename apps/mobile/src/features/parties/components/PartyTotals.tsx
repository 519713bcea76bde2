import { router } from 'expo-router';

import { Column, FigureCard, Notice, Pair } from '@/components';
import { useText } from '@/providers/text';
import { formatRupees } from '@bahi/core/money';
import { BALANCE_SIDES, BALANCE_TONES } from '@bahi/core/parties';

import { usePartyTotals } from '../hooks/useParties';
import { useToCollect } from '../hooks/useReminders';

import type { ReactNode } from 'react';

export function PartyTotals(): ReactNode {
  const t = useText();
  const totals = usePartyTotals().data;
  const overdue = useToCollect().data?.total ?? 0;
  if (!totals) return null;

  return (
    <Column>
      <Pair>
        {BALANCE_SIDES.map((side) => (
          <FigureCard
            key={side}
            label={t(`common.${side}`)}
            value={formatRupees(totals[side])}
            tone={BALANCE_TONES[side]}
          />
        ))}
      </Pair>
      {overdue > 0 && (
        <Notice
          tone="warning"
          icon="alarm-outline"
          message={t('parties.collect.notice', { amount: formatRupees(overdue) })}
          onPress={() => router.push('/to-collect')}
        />
      )}
    </Column>
  );
}
