import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Column, Tappable, Text, useIsOneColumn } from '@/components';
import { layout, radius, space, TOUCH_SIZE, useTheme } from '@/theme';
import { type FoldedRow, foldRow, type ReportColumn, type ReportRow } from '@bahi/core/reports';

import { reportLink } from '../links';

import type { ReactNode } from 'react';

interface ReportLineProps {
  columns: ReportColumn[];
  row: ReportRow;
  /** The rows together look like one card, so its ends are rounded. */
  first: boolean;
  last: boolean;
}

function spoken({ title, figures, details }: FoldedRow): string {
  const amounts = figures.flatMap(({ label, text }) => (label ? [label, text] : text));
  return [title, ...amounts, ...details].join(' ');
}

interface FoldedProps extends FoldedRow {
  isTotal: boolean;
  /** Among lines of details, a figure needs the weight to stand out. */
  hasBoldFigures: boolean;
}

function Folded({ title, details, figures, isTotal, hasBoldFigures }: FoldedProps): ReactNode {
  const isOneColumn = useIsOneColumn();
  return (
    <>
      <View style={!isOneColumn && styles.sideBySide}>
        <Text variant={isTotal ? 'strong' : 'body'} style={!isOneColumn && layout.fill}>
          {title}
        </Text>
        <Column gap="xs">
          {figures.map(({ label, text }, index) => (
            <Column key={index} gap="none" align="flex-end">
              <Text variant={isTotal || hasBoldFigures ? 'strong' : 'body'}>{text}</Text>
              {!!label && (
                <Text variant="label" tone="secondary">
                  {label}
                </Text>
              )}
            </Column>
          ))}
        </Column>
      </View>
      <View style={styles.details}>
        {details.map((detail, index) => (
          <Text key={index} variant="small" tone="secondary" style={layout.shrink}>
            {detail}
          </Text>
        ))}
      </View>
    </>
  );
}

/** One row of a report, folded into a title with its figure and a line of details. */
export function ReportLine({ columns, row, first, last }: ReportLineProps): ReactNode {
  const { colors } = useTheme();
  const folded = foldRow(columns, row.cells);
  const isTotal = row.style === 'total';
  const href = row.link && reportLink(row.link);
  const look = [
    styles.line,
    first && styles.first,
    last && styles.last,
    { borderColor: colors.divider, backgroundColor: isTotal ? colors.tint.brand : colors.card },
  ];

  if (row.style === 'heading') {
    return (
      <View style={[look, styles.heading, { backgroundColor: colors.tint.neutral }]}>
        <Text role="heading" variant="smallStrong">
          {folded.title}
        </Text>
      </View>
    );
  }
  const hasDetails = columns.some((column) => column.place === 'detail');
  const content = <Folded {...folded} isTotal={isTotal} hasBoldFigures={hasDetails} />;
  if (!href) {
    return (
      <View accessible aria-label={spoken(folded)} style={look}>
        {content}
      </View>
    );
  }
  return (
    <Tappable aria-label={spoken(folded)} onPress={() => router.push(href)} style={look}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  // Its extra border comes out of its padding, since the list overlooks a difference of one point.
  first: {
    paddingTop: space.md - 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  heading: { minHeight: 0, paddingTop: space.sm, paddingBottom: space.sm },
  sideBySide: { flexDirection: 'row', gap: space.md },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});
