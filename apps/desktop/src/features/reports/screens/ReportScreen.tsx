import { Box, Group, Space, Text } from '@mantine/core';
import { IoCalendarOutline, IoDownloadOutline, IoPrintOutline } from 'react-icons/io5';
import { Navigate, useParams, useSearchParams } from 'react-router';

import {
  Button,
  Card,
  DateInput,
  EmptyState,
  HeroCard,
  Loaded,
  LoadedPage,
  Page,
  Segments,
  Select,
  Split,
} from '@/components';
import { useBusiness } from '@/features/account/hooks/useBusiness';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import { formatRupees } from '@bahi/core/money';
import { schemesOf } from '@bahi/core/records';
import {
  exportReportPage,
  exportReportWorkbook,
  findReport,
  periodSchema,
  presetOf,
  presetPeriod,
  presetsOf,
  REPORT_SUBJECTS,
  type ReportChoice,
  type ReportName,
  REPORTS,
  type ReportSubject,
  withEnd,
} from '@bahi/core/reports';

import { ReportChart } from '../components/ReportChart';
import { ReportView } from '../components/ReportView';
import { useExport } from '../hooks/useExport';
import { type ShownReport, useReport } from '../hooks/useReport';

import type { Period } from '@bahi/core/dates';
import type { ReactNode } from 'react';

const STATEMENT_COLUMNS = 3;

function Dates({
  name,
  period,
  onChange,
}: ReportChoice & { onChange: (period: Period) => void }): ReactNode {
  const t = useText();
  const today = useToday();
  const ends: (keyof Period)[] = REPORTS[name].asOn ? ['to'] : ['from', 'to'];

  return (
    <>
      <Select
        aria-label={t('reports.chooseDates')}
        placeholder={t('reports.chooseDates')}
        searchable={false}
        maxDropdownHeight={300}
        options={presetsOf(name).map((value) => ({ value, label: t(`reports.presets.${value}`) }))}
        value={presetOf(name, period, today)}
        onChange={(preset) => onChange(presetPeriod(preset, today))}
      />
      {ends.map((end) => (
        <DateInput
          key={end}
          w={136}
          aria-label={t(`common.${end}`)}
          value={period[end]}
          onChange={(day) => onChange(withEnd(period, end, day))}
        />
      ))}
    </>
  );
}

function Answer({
  report,
  onEndReached,
}: {
  report: ShownReport;
  onEndReached: () => void;
}): ReactNode {
  const t = useText();
  const { headline, chart, note, subtitles, columns } = report;

  const summary = (
    <>
      <HeroCard
        label={headline.label}
        value={formatRupees(headline.amount)}
        hint={headline.caption}
      />
      {chart && (
        <Card py="sm">
          <ReportChart chart={chart} height={96} />
        </Card>
      )}
    </>
  );
  const table = (
    <>
      {/* Other dates start from the top. */}
      <ReportView
        key={report.title + subtitles[0]}
        table={report}
        onEndReached={onEndReached}
        empty={
          <EmptyState
            icon={IoCalendarOutline}
            title={t('reports.empty')}
            message={t('reports.emptyHint')}
          />
        }
      />
      {note && (
        <Text size="xs" c="dimmed">
          {note}
        </Text>
      )}
    </>
  );

  // Across the whole page, a statement's words would stand too far from their figures.
  if (columns.length <= STATEMENT_COLUMNS) return <Split aside={summary}>{table}</Split>;
  return (
    <>
      <Box display="grid" style={{ gridTemplateColumns: chart && '300px minmax(0, 1fr)', gap: 12 }}>
        {summary}
      </Box>
      {table}
    </>
  );
}

function ChosenReport({ subject, name }: { subject: ReportSubject; name: ReportName }): ReactNode {
  const t = useText();
  const today = useToday();
  const { run, status } = useExport();
  const [params, setParams] = useSearchParams();
  const period =
    periodSchema.safeParse(Object.fromEntries(params)).data ??
    presetPeriod(REPORTS[name].preset, today);
  const choice = { name, period };
  const query = useReport(choice);
  const views = REPORT_SUBJECTS[subject].map((value: ReportName) => ({
    value,
    label: t(REPORTS[value].view ?? `reports.titles.${value}`),
  }));

  function change(chosen: Period | { view: ReportName }): void {
    setParams({ ...Object.fromEntries(params), ...chosen }, { replace: true });
  }

  const actions = (
    <>
      <Button
        variant="default"
        icon={IoPrintOutline}
        label={t('desktop.printOrPdf')}
        onClick={() => run(exportReportPage, choice)}
      />
      <Button
        variant="default"
        icon={IoDownloadOutline}
        label={t('importing.export')}
        onClick={() => run(exportReportWorkbook, choice)}
      />
    </>
  );

  return (
    <Page
      title={t(`reports.titles.${subject}`)}
      subtitle={query.data?.subtitles[0]}
      back="/reports"
      actions={actions}
    >
      <Group gap="xs">
        <Dates {...choice} onChange={change} />
        <Space flex={1} />
        {views.length > 1 && (
          <Segments options={views} value={name} onChange={(view) => change({ view })} />
        )}
      </Group>
      {status}
      <Loaded query={query}>
        {(report) => <Answer report={report} onEndReached={query.loadMore} />}
      </Loaded>
    </Page>
  );
}

/** Every report is shown by this one page. */
export function ReportScreen(): ReactNode {
  const { name } = useParams();
  const [params] = useSearchParams();
  const asked = params.get('view') ?? name;
  return (
    <LoadedPage query={useBusiness()}>
      {(shop) => {
        const found = findReport(schemesOf(shop), asked);
        return found ? <ChosenReport {...found} /> : <Navigate to="/reports" replace />;
      }}
    </LoadedPage>
  );
}
