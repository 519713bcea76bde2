import { Column, Row, Text, useIsOneColumn } from '@/components';
import { layout } from '@/theme';
import { formatDay } from '@bahi/core/dates';
import { formatRupees } from '@bahi/core/money';
import { dotted } from '@bahi/core/text';

import type { BankLine } from '@bahi/core/importing';
import type { ReactNode } from 'react';

export function lineHeading({ amount, date }: BankLine): string {
  return dotted(formatRupees(amount), formatDay(date));
}

/** A line as the bank tells it. The narration gets the whole width, since banks' are long. */
export function BankLineRow({ line, pill }: { line: BankLine; pill?: ReactNode }): ReactNode {
  const isOneColumn = useIsOneColumn();
  const isIn = line.amount > 0;
  return (
    <Column gap="xs">
      <Row gap="sm" align="baseline" justify="space-between" wrap={isOneColumn}>
        <Row gap="sm" wrap style={isOneColumn ? layout.shrink : layout.fill}>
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
