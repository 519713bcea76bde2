import { Column, Row, Text } from '@/components';
import { layout } from '@/theme';
import { formatDay } from '@bahi/core/dates';
import { formatRupees } from '@bahi/core/money';

import type { BankLine } from '@bahi/core/importing';
import type { ReactNode } from 'react';

/** A line as the bank tells it. The narration gets the whole width, since banks' are long. */
export function BankLineRow({ line, pill }: { line: BankLine; pill?: ReactNode }): ReactNode {
  const isIn = line.amount > 0;
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Row gap="sm" wrap style={layout.fill}>
          <Text variant="small" tone="secondary">
            {formatDay(line.date)}
          </Text>
          {pill}
        </Row>
        <Text variant="strong" tone={isIn ? 'good' : 'bad'}>
          {`${isIn ? '+' : ''}${formatRupees(line.amount)}`}
        </Text>
      </Row>
      {!!line.description && (
        <Text variant="smallStrong" numberOfLines={3}>
          {line.description}
        </Text>
      )}
    </Column>
  );
}
