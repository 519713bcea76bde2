import { StyleSheet } from 'react-native';

import { Card, Column, Row, Stepper, Tappable, Text, useIsOneColumn } from '@/components';
import { useText } from '@/providers/text';
import { layout, space, TOUCH_SIZE } from '@/theme';
import { type BillLine, lineAmount } from '@bahi/core/documents';
import { stockLabel } from '@bahi/core/items';
import { formatQuantity, formatRupees } from '@bahi/core/money';

import type { ReactNode } from 'react';

interface LineCardProps {
  line: BillLine;
  onStep: (step: 1 | -1) => void;
  onOpen: () => unknown;
  isFull?: boolean;
  /** Small print beside the stepper. */
  children: ReactNode;
  footnotes?: ReactNode;
}

export function LineCard({
  line,
  onStep,
  onOpen,
  isFull,
  children,
  footnotes,
}: LineCardProps): ReactNode {
  const t = useText();
  // The rate names the unit, unless it is quoted for another.
  const count = line.ratePer ? stockLabel(t, line, line.qty) : formatQuantity(line.qty);
  const amount = formatRupees(lineAmount(line));
  const isOneColumn = useIsOneColumn();
  return (
    <Card style={styles.card}>
      <Tappable aria-label={line.name} aria-valuetext={amount} hitSlop={space.md} onPress={onOpen}>
        <Row align="flex-start">
          <Text variant="strong" numberOfLines={2} style={layout.fill}>
            {line.name}
          </Text>
          {line.qty > 0 && <Text variant="strong">{amount}</Text>}
        </Row>
      </Tappable>
      <Row gap="sm" justify="flex-end" wrap={isOneColumn}>
        <Tappable
          onPress={onOpen}
          style={[styles.smallPrint, isOneColumn ? styles.wholeRow : layout.fill]}
        >
          <Column gap="none">{children}</Column>
        </Tappable>
        <Stepper
          name={line.name}
          text={count}
          onStep={onStep}
          onPressText={onOpen}
          isFull={isFull}
        />
      </Row>
      {footnotes}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.xs, marginBottom: space.sm },
  smallPrint: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  wholeRow: { width: '100%' },
});
