import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import {
  Button,
  Column,
  IconButton,
  Loaded,
  LoadedScreen,
  Row,
  Screen,
  TopTabs,
} from '@/components';
import { useBusiness } from '@/providers/business';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import { schemesOf } from '@bahi/core/records';
import {
  exportReportPage,
  exportReportWorkbook,
  findReport,
  periodSchema,
  presetPeriod,
  REPORT_SUBJECTS,
  type ReportChoice,
  type ReportName,
  REPORTS,
  type ReportSubject,
} from '@bahi/core/reports';

import { ExportStatus } from '../components/ExportStatus';
import { ReportDates } from '../components/ReportDates';
import { ReportList } from '../components/ReportList';
import { useExport } from '../hooks/useExport';
import { useReport } from '../hooks/useReport';

function ShareButtons({ choice }: { choice: ReportChoice }): ReactNode {
  const t = useText();
  const exporter = useExport();
  return (
    <ExportStatus exporter={exporter}>
      <Row align="stretch">
        <Button
          fill
          variant="tinted"
          icon="document-text-outline"
          label={t('reports.export.pdf')}
          onPress={() => exporter.sharePdf(exportReportPage, choice)}
        />
        <Button
          fill
          variant="tinted"
          icon="grid-outline"
          label={t('reports.export.excel')}
          onPress={() => exporter.shareFile(exportReportWorkbook, choice)}
        />
      </Row>
    </ExportStatus>
  );
}

function ChosenReport({
  subject,
  choice,
}: {
  subject: ReportSubject;
  choice: ReportChoice;
}): ReactNode {
  const t = useText();
  const query = useReport(choice);
  const [choosing, setChoosing] = useState(false);
  const views = REPORT_SUBJECTS[subject].map((name: ReportName) => ({
    value: name,
    label: t(REPORTS[name].view ?? `reports.titles.${name}`),
  }));

  return (
    <Screen
      title={t(`reports.titles.${subject}`)}
      subtitle={query.data?.report.subtitles[0]}
      actions={
        <IconButton
          icon={choosing ? 'calendar' : 'calendar-outline'}
          tone="brand"
          label={t('reports.chooseDates')}
          onPress={() => setChoosing(!choosing)}
        />
      }
      scroll={false}
      footer={<ShareButtons choice={choice} />}
    >
      {views.length > 1 && (
        <TopTabs
          options={views}
          value={choice.name}
          onChange={(name) => router.setParams({ name })}
        />
      )}
      <ReportDates
        {...choice}
        choosing={choosing}
        onChange={(period) => router.setParams({ ...period })}
      />
      <Column fill style={{ opacity: query.stale ? 0.5 : 1 }}>
        <Loaded query={query}>
          {({ report, rows }) => (
            // A new key starts another report, or other dates, from the top.
            <ReportList
              key={report.title + report.subtitles[0]}
              report={report}
              rows={rows}
              onEndReached={query.loadMore}
            />
          )}
        </Loaded>
      </Column>
    </Screen>
  );
}

/** Every report is shown by this one screen. */
export function ReportScreen(): ReactNode {
  const params = useLocalSearchParams();
  const today = useToday();
  return (
    <LoadedScreen query={useBusiness()}>
      {(shop) => {
        const found = findReport(schemesOf(shop), params.name);
        if (!found) return <Redirect href="/" />;
        const { subject, name } = found;
        const period =
          periodSchema.safeParse(params).data ?? presetPeriod(REPORTS[name].preset, today);
        return <ChosenReport subject={subject} choice={{ name, period }} />;
      }}
    </LoadedScreen>
  );
}
