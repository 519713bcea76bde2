import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { type IconName, Loaded, Menu, MenuRow } from '@/components';
import { useBusiness } from '@/providers/business';
import { useText } from '@/providers/text';
import { space, type Tone } from '@/theme';
import { schemesOf } from '@bahi/core/records';
import {
  filesGstr1,
  REPORT_SUBJECTS,
  type ReportGroup,
  reportMenu,
  type ReportSubject,
} from '@bahi/core/reports';

import { AccountantCard } from './AccountantCard';
import { ChangedAfterFiling } from './ChangedAfterFiling';

import type { Scheme } from '@bahi/core/gst';

const TONES: Record<ReportGroup['group'], Tone> = { trade: 'brand', books: 'good', gst: 'warning' };

const ICONS: Record<ReportSubject, IconName> = {
  sales: 'trending-up-outline',
  purchases: 'cart-outline',
  stock: 'cube-outline',
  expenses: 'wallet-outline',
  outstanding: 'hourglass-outline',
  dayBook: 'today-outline',
  profitAndLoss: 'stats-chart-outline',
  balanceSheet: 'business-outline',
  trialBalance: 'git-compare-outline',
  gstr3b: 'calculator-outline',
  registers: 'reader-outline',
  taxByRate: 'pie-chart-outline',
  hsnSummary: 'pricetags-outline',
  turnover: 'calculator-outline',
};

function GroupMenu({ group, subjects, schemes }: ReportGroup & { schemes: Scheme[] }): ReactNode {
  const t = useText();
  return (
    <Menu title={t(`reports.groups.${group}`)}>
      {group === 'gst' && filesGstr1(schemes) && (
        <MenuRow
          icon="cloud-upload-outline"
          tone={TONES.gst}
          label={t('reports.titles.gstr1')}
          hint={t('reports.gstr1.hint')}
          onPress={() => router.push('/gst-return')}
        />
      )}
      {subjects.map((subject) => (
        <MenuRow
          key={subject}
          icon={ICONS[subject]}
          tone={TONES[group]}
          label={t(`reports.titles.${subject}`)}
          onPress={() => router.push(`/report/${REPORT_SUBJECTS[subject][0]}`)}
        />
      ))}
    </Menu>
  );
}

export function ReportsTab(): ReactNode {
  return (
    <Loaded query={useBusiness()}>
      {(shop) => (
        <ScrollView contentContainerStyle={styles.content}>
          <ChangedAfterFiling />
          {reportMenu(schemesOf(shop)).map((group) => (
            <Fragment key={group.group}>
              <GroupMenu {...group} schemes={schemesOf(shop)} />
              {group.group === 'books' && <AccountantCard />}
            </Fragment>
          ))}
        </ScrollView>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.xxl },
});
