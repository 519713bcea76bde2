import { Box, Text } from '@mantine/core';
import { IoCalendarOutline } from 'react-icons/io5';

import { Card, EmptyState, HeroCard, Split } from '@/components';
import { useText } from '@/providers/text';
import { formatRupees } from '@bahi/core/money';

import { ReportChart } from './ReportChart';
import { ReportView } from './ReportView';

import type { ShownReport } from '../hooks/useReport';
import type { ReactNode } from 'react';

const STATEMENT_COLUMNS = 3;

export function ReportAnswer({
  report,
  onEndReached,
}: {
  report: ShownReport;
  onEndReached: () => void;
}): ReactNode {
  const t = useText();
  const { headline, chart, note, subtitles, columns } = report;
  const isStatement = columns.length <= STATEMENT_COLUMNS;

  const summary = (
    <>
      <HeroCard
        label={headline.label}
        value={formatRupees(headline.amount)}
        hint={headline.caption}
        inline={!chart && !isStatement}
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
      {note && note !== headline.caption && (
        <Text size="xs" c="dimmed">
          {note}
        </Text>
      )}
    </>
  );

  // Across the whole page, a statement's words would stand too far from their figures.
  if (isStatement) return <Split aside={summary}>{table}</Split>;
  return (
    <>
      <Box display="grid" style={{ gridTemplateColumns: chart && '300px minmax(0, 1fr)', gap: 12 }}>
        {summary}
      </Box>
      {table}
    </>
  );
}
