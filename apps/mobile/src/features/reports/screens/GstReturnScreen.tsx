import { Redirect, router, useLocalSearchParams } from 'expo-router';

import {
  Button,
  Card,
  Divider,
  FigureRow,
  HeroCard,
  LoadedScreen,
  Notice,
  Screen,
  Section,
} from '@/components';
import { useBusiness } from '@/providers/business';
import { useText } from '@/providers/text';
import { formatMoney, formatRupees } from '@bahi/core/money';
import { schemesOf } from '@bahi/core/records';
import {
  filesGstr1,
  type Gstr1Summary,
  returnPeriodSchema,
  type ReturnReview,
} from '@bahi/core/reports';

import { CheckCard } from '../components/CheckCard';
import { ReturnActions } from '../components/ReturnActions';
import { ReturnPeriodPicker } from '../components/ReturnPeriodPicker';
import { useFiling, useReturnReview } from '../hooks/useFiling';

import type { ReactNode } from 'react';

function Checks({ period, filed, checks }: ReturnReview): ReactNode {
  const t = useText();
  const filing = useFiling();
  if (filed && checks.length === 0) return null;

  return (
    <Section title={t(filed ? 'backup.needsAttention' : 'reports.gstr1.check')}>
      {checks.length === 0 && (
        <Notice tone="good" icon="checkmark-circle-outline" message={t('reports.gstr1.allClear')} />
      )}
      {checks.map((check) => (
        <CheckCard key={check.kind} check={check} period={period}>
          {check.kind === 'late' && filed && (
            <Button
              variant="tinted"
              label={t('reports.gstr1.markReported')}
              onPress={() => filing.acceptChanges(filed)}
            />
          )}
        </CheckCard>
      ))}
    </Section>
  );
}

function Contents({ sections, taxable }: Gstr1Summary): ReactNode {
  const t = useText();
  if (sections.length === 0) return null;
  return (
    <Section title={t('reports.gstr1.contents')}>
      <Card>
        {sections.map(({ section, taxable }) => (
          <FigureRow
            key={section}
            label={t(`reports.sections.${section}`)}
            value={formatMoney(taxable)}
          />
        ))}
        <Divider />
        <FigureRow strong label={t('reports.columns.taxable')} value={formatMoney(taxable)} />
      </Card>
    </Section>
  );
}

export function GstReturnScreen(): ReactNode {
  const t = useText();
  const chosen = returnPeriodSchema.safeParse(useLocalSearchParams()).data;
  const query = useReturnReview(chosen);
  const business = useBusiness().data;
  if (business && !filesGstr1(schemesOf(business))) return <Redirect href="/" />;

  return (
    <LoadedScreen query={query}>
      {(review) => (
        // Another period starts from the top.
        <Screen
          key={review.period.from + review.period.to}
          title={t('reports.titles.gstr1')}
          top={
            <ReturnPeriodPicker
              period={review.period}
              onChange={(period) => router.setParams({ ...period })}
            />
          }
          footer={<ReturnActions {...review} />}
        >
          <HeroCard
            label={t('reports.lines.taxOnSales')}
            value={formatRupees(review.summary.tax)}
          />
          {review.filed && (
            <Notice tone="good" icon="lock-closed-outline" message={t('reports.gstr1.filed')} />
          )}
          <Checks {...review} />
          <Contents {...review.summary} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
