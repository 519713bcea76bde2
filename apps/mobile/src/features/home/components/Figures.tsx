import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { FigureCard, HeroCard, Loaded, Pair } from '@/components';
import { SalesTrend } from '@/features/reports/components/SalesTrend';
import { useText } from '@/providers/text';
import { formatRupees } from '@bahi/core/money';

import { useOverview } from '../hooks/useHome';

import type { ReactNode } from 'react';

/** On a shorter screen the week's chart would push the quick buttons out of sight. */
const HEIGHT_FOR_CHART = 740;

const openParties = (): void => router.navigate('/parties');
const openAccounts = (): void => router.navigate('/books?tab=cashAndBank');

export function Figures(): ReactNode {
  const t = useText();
  const { height } = useWindowDimensions();

  return (
    <Loaded query={useOverview()}>
      {({ salesToday, billsToday, toGet, toGive, cash, bank }) => (
        <>
          <HeroCard
            label={t('home.salesToday')}
            value={formatRupees(salesToday)}
            caption={t('home.bills', { count: billsToday })}
            onPress={() => router.push('/day-close')}
          >
            {height >= HEIGHT_FOR_CHART && <SalesTrend />}
          </HeroCard>
          <Pair>
            <FigureCard
              icon="arrow-down"
              tone="good"
              label={t('common.toGet')}
              value={formatRupees(toGet)}
              onPress={openParties}
            />
            <FigureCard
              icon="arrow-up"
              tone="bad"
              label={t('common.toGive')}
              value={formatRupees(toGive)}
              onPress={openParties}
            />
          </Pair>
          <Pair>
            <FigureCard
              icon="cash-outline"
              label={t('home.cash')}
              value={formatRupees(cash)}
              onPress={openAccounts}
            />
            <FigureCard
              icon="business-outline"
              label={t('home.bank')}
              value={formatRupees(bank)}
              onPress={openAccounts}
            />
          </Pair>
        </>
      )}
    </Loaded>
  );
}
