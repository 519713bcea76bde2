import { Anchor, SimpleGrid } from '@mantine/core';
import { IoArrowDown, IoArrowUp, IoBusinessOutline, IoCashOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { FigureCard, HeroCard } from '@/components';
import { useText } from '@/providers/text';
import { formatRupees } from '@bahi/core/money';

import type { Overview } from '@bahi/core/business';
import type { PropsWithChildren, ReactNode } from 'react';

function LeadsTo({ to, children }: PropsWithChildren<{ to: string }>): ReactNode {
  return (
    <Anchor component={Link} to={to} underline="never" inherit c="inherit" display="grid" bdrs="lg">
      {children}
    </Anchor>
  );
}

export function Figures({
  salesToday,
  billsToday,
  toGet,
  toGive,
  cash,
  bank,
}: Overview): ReactNode {
  const t = useText();
  return (
    // A card grows past its fifth of the row for a long figure.
    <SimpleGrid spacing="sm" style={{ gridTemplateColumns: 'repeat(5, 1fr)' }}>
      <LeadsTo to="/bills">
        <HeroCard
          label={t('home.salesToday')}
          value={formatRupees(salesToday)}
          hint={t('home.bills', { count: billsToday })}
        />
      </LeadsTo>
      <LeadsTo to="/report/receivable">
        <FigureCard
          label={t('common.toGet')}
          value={formatRupees(toGet)}
          tone="good"
          icon={IoArrowDown}
        />
      </LeadsTo>
      <LeadsTo to="/report/payable">
        <FigureCard
          label={t('common.toGive')}
          value={formatRupees(toGive)}
          tone="bad"
          icon={IoArrowUp}
        />
      </LeadsTo>
      <LeadsTo to="/report/dayBook">
        <FigureCard label={t('home.cash')} value={formatRupees(cash)} icon={IoCashOutline} />
      </LeadsTo>
      <LeadsTo to="/report/dayBook">
        <FigureCard label={t('home.bank')} value={formatRupees(bank)} icon={IoBusinessOutline} />
      </LeadsTo>
    </SimpleGrid>
  );
}
