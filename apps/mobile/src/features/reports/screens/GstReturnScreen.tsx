import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import {
  ActionSheet,
  Button,
  Card,
  Divider,
  FigureRow,
  HeroCard,
  LoadedScreen,
  type MenuRowProps,
  Notice,
  Row,
  Screen,
  Section,
} from '@/components';
import { useBusiness } from '@/providers/business';
import { useText } from '@/providers/text';
import { formatMoney, formatRupees } from '@bahi/core/money';
import { schemesOf } from '@bahi/core/records';
import {
  exportForAccountant,
  exportGstr1Json,
  exportGstr1Workbook,
  filesGstr1,
  type Gstr1Summary,
  returnPeriodSchema,
  type ReturnReview,
} from '@bahi/core/reports';

import { CheckCard } from '../components/CheckCard';
import { ExportStatus } from '../components/ExportStatus';
import { ReturnPeriodPicker } from '../components/ReturnPeriodPicker';
import { useExport } from '../hooks/useExport';
import { useFiling, useReturnReview } from '../hooks/useFiling';

function ReturnActions({ period, filed }: ReturnReview): ReactNode {
  const t = useText();
  const exporter = useExport();
  const filing = useFiling();
  const [sharing, setSharing] = useState(false);
  const ways: MenuRowProps[] = [
    {
      icon: 'cloud-upload-outline',
      label: t('reports.export.json'),
      onPress: () => exporter.shareFile(exportGstr1Json, period),
    },
    {
      icon: 'grid-outline',
      label: t('reports.export.offlineTool'),
      onPress: () => exporter.shareFile(exportGstr1Workbook, period),
    },
    {
      icon: 'paper-plane-outline',
      label: t('reports.export.accountant'),
      hint: t('reports.export.accountantHint'),
      onPress: () => exporter.shareFile(exportForAccountant, period),
    },
  ];

  return (
    <ExportStatus exporter={exporter}>
      <Row align="stretch">
        {filed ? (
          <Button
            fill
            variant="tinted"
            label={t('reports.gstr1.reopen')}
            onPress={() => filing.reopen(filed)}
          />
        ) : (
          <Button
            fill
            variant="tinted"
            label={t('reports.gstr1.markFiled')}
            onPress={() => filing.file(period)}
          />
        )}
        <Button
          fill
          icon="share-social-outline"
          label={t('common.share')}
          onPress={() => setSharing(true)}
        />
      </Row>
      {sharing && (
        <ActionSheet
          title={t('reports.titles.gstr1')}
          actions={ways}
          onClose={() => setSharing(false)}
        />
      )}
    </ExportStatus>
  );
}

function Checks({ period, filed, checks }: ReturnReview): ReactNode {
  const t = useText();
  const filing = useFiling();
  return (
    <Section title={t('reports.gstr1.check')}>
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
        <Screen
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
