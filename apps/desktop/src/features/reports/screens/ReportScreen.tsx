import { Group, Space } from '@mantine/core';
import { IoDownloadOutline, IoPrintOutline } from 'react-icons/io5';
import { Navigate, useParams, useSearchParams } from 'react-router';

import { Button, Loaded, LoadedPage, Page, Segments } from '@/components';
import { useBusiness } from '@/features/account/hooks/useBusiness';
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
  type ReportName,
  REPORTS,
  type ReportSubject,
} from '@bahi/core/reports';

import { ReportAnswer } from '../components/ReportAnswer';
import { ReportDates } from '../components/ReportDates';
import { useExport } from '../hooks/useExport';
import { useReport } from '../hooks/useReport';

import type { Period } from '@bahi/core/dates';
import type { ReactNode } from 'react';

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
        <ReportDates {...choice} onChange={change} />
        <Space flex={1} />
        {views.length > 1 && (
          <Segments options={views} value={name} onChange={(view) => change({ view })} />
        )}
      </Group>
      {status}
      <Loaded query={query}>
        {(report) => <ReportAnswer report={report} onEndReached={query.loadMore} />}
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
