import { StyleSheet } from 'react-native';

import { Column, EmptyState, HeroCard, LongList, Row, Text } from '@/components';
import { useText } from '@/providers/text';
import { layout, space } from '@/theme';
import { formatRupees } from '@bahi/core/money';
import { foldedTitles } from '@bahi/core/reports';

import { BarChart } from './BarChart';
import { ColumnChart } from './ColumnChart';
import { ReportLine } from './ReportLine';

import type { ShownReport } from '../hooks/useReport';
import type { ReactNode } from 'react';

export function ReportList({
  report,
  rows,
  onEndReached,
}: ShownReport & { onEndReached: () => void }): ReactNode {
  const t = useText();
  const { headline, chart, columns, note } = report;
  return (
    <LongList
      data={rows}
      renderItem={({ item, index }) => (
        <ReportLine
          columns={columns}
          row={item}
          first={index === 0}
          last={index === rows.length - 1}
        />
      )}
      ListHeaderComponent={
        <Column>
          <HeroCard
            label={headline.label}
            value={formatRupees(headline.amount)}
            caption={headline.caption}
          >
            {chart?.kind === 'overTime' && <ColumnChart points={chart.points} />}
            {chart?.kind === 'comparison' && <BarChart points={chart.points} />}
          </HeroCard>
          {rows.length > 0 && (
            <Row justify="space-between" style={layout.gutter}>
              {foldedTitles(columns).map((title) => (
                <Text key={title} variant="label" tone="secondary" style={layout.shrink}>
                  {title}
                </Text>
              ))}
            </Row>
          )}
        </Column>
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <EmptyState
          icon="calendar-outline"
          title={t('reports.empty')}
          message={t('reports.emptyHint')}
        />
      }
      ListFooterComponent={
        <Text variant="small" tone="secondary" style={styles.note}>
          {rows.length > 0 && note}
        </Text>
      }
      contentContainerStyle={styles.content}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.xs },
  header: { paddingBottom: space.xs },
  note: { paddingHorizontal: space.xs, paddingVertical: space.md },
});
