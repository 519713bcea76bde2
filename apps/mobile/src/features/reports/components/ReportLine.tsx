import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Tappable, Text } from '@/components';
import { radius, space, TOUCH_SIZE, useTheme } from '@/theme';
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

function Folded({ title, details, figures, strong }: FoldedRow & { strong: boolean }): ReactNode {
  return (
    <>
      <Row align="flex-start">
        <Column fill>
          <Text variant={strong ? 'strong' : 'body'} numberOfLines={3}>
            {title}
          </Text>
        </Column>
        <Column gap="none" align="flex-end">
          {figures.map(({ label, text }, index) => (
            <Row key={index} gap="sm" align="baseline">
              {!!label && (
                <Text variant="label" tone="secondary">
                  {label}
                </Text>
              )}
              <Text variant={strong || details.length > 0 ? 'strong' : 'body'}>{text}</Text>
            </Row>
          ))}
        </Column>
      </Row>
      <Row wrap gap="none" style={styles.details}>
        {details.map((detail, index) => (
          <Text key={index} variant="small" tone="secondary" style={styles.detail}>
            {detail}
          </Text>
        ))}
      </Row>
    </>
  );
}

/** One row of a report, folded into a title with its figure and a line of details. */
export function ReportLine({ columns, row, first, last }: ReportLineProps): ReactNode {
  const { colors } = useTheme();
  const folded = foldRow(columns, row.cells);
  const strong = row.style === 'total';
  const href = row.link && reportLink(row.link);
  const look = [
    styles.line,
    first && styles.first,
    last && styles.last,
    { borderColor: colors.divider, backgroundColor: strong ? colors.tint.brand : colors.card },
  ];

  if (row.style === 'heading') {
    return (
      <View style={look}>
        <Text role="heading" variant="smallStrong" tone="brand">
          {folded.title}
        </Text>
      </View>
    );
  }
  const content = <Folded {...folded} strong={strong} />;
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
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  details: { marginRight: -space.md },
  detail: { maxWidth: '100%', paddingRight: space.md },
});
