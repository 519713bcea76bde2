import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  Chips,
  FigureCard,
  Menu,
  Pair,
  Screen,
  showToast,
  Text,
  Toggle,
} from '@/components';
import { BadRows } from '@/features/importing/components/BadRows';
import { ColumnList } from '@/features/importing/components/ColumnList';
import { Working } from '@/features/importing/components/Working';
import { useProgress } from '@/features/importing/hooks/useProgress';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { space } from '@/theme';
import { formatDay } from '@bahi/core/dates';
import {
  importStatement,
  lacksStatementColumns,
  previewStatement,
  type StatementFile,
  type StatementPreview,
  withStatementField,
} from '@bahi/core/importing';
import { formatRupees } from '@bahi/core/money';
import { DATE_ORDERS, STATEMENT_FIELDS, type StatementMapping } from '@bahi/core/records';
import { dotted } from '@bahi/core/text';

import { BankLineRow } from './BankLineRow';
import { StatementVerdict } from './StatementVerdict';

export type OpenedStatement = StatementFile & { name: string };

interface StatementReviewProps {
  accountId: string;
  file: OpenedStatement;
  onClose: () => void;
}

const SAMPLE_LINES = 2;

function Reading({ preview }: { preview: StatementPreview }): ReactNode {
  const t = useText();
  const { lines, period, moneyIn, moneyOut } = preview;
  if (!period) return null;

  const dates = t('reconciliation.period', {
    from: formatDay(period.from),
    to: formatDay(period.to),
  });
  return (
    <>
      <Text variant="smallStrong" tone="secondary">
        {dotted(t('reconciliation.lines', { count: lines.length }), dates)}
      </Text>
      <Pair>
        <FigureCard tone="good" label={t('banking.moneyIn')} value={formatRupees(moneyIn)} />
        <FigureCard tone="bad" label={t('banking.moneyOut')} value={formatRupees(moneyOut)} />
      </Pair>
      <Menu title={t('reconciliation.firstLines')}>
        {lines.slice(0, SAMPLE_LINES).map((line, index) => (
          <View key={index} style={{ padding: space.lg }}>
            <BankLineRow line={line} />
          </View>
        ))}
      </Menu>
    </>
  );
}

export default function StatementReview({
  accountId,
  file,
  onClose,
}: StatementReviewProps): ReactNode {
  const t = useText();
  const [preview, setPreview] = useState(file.preview);
  const progress = useProgress();
  const save = useBooksAction(importStatement);
  const { table } = file;
  const { mapping } = preview;
  const isSettled = mapping.dateOrder !== null && !lacksStatementColumns(mapping);
  const isImporting = progress.share !== null;

  // This is a step inside the statement's screen, so going back returns to its lines.
  usePreventRemove(true, () => {
    if (!isImporting) onClose();
  });

  function remap(changes: Partial<StatementMapping>): void {
    setPreview(previewStatement(table, { ...mapping, ...changes }));
  }

  async function start(): Promise<void> {
    const count = await progress.track((onProgress) =>
      save(accountId, { table, preview }, onProgress),
    );
    showToast(t('reconciliation.added', { count }));
    onClose();
  }

  return (
    <Screen
      title={t('reconciliation.check')}
      subtitle={file.name}
      footer={
        <>
          <Working share={progress.share} />
          <Button
            label={t('importing.import')}
            disabled={preview.lines.length === 0}
            onPress={start}
          />
        </>
      }
    >
      <StatementVerdict preview={preview} />
      <Reading preview={preview} />
      {isSettled && <BadRows rows={preview.unreadable} />}
      <Chips
        label={t('reconciliation.dateOrder')}
        options={DATE_ORDERS.map((value) => ({
          value,
          label: t(`reconciliation.dateOrders.${value}`),
        }))}
        value={mapping.dateOrder ?? undefined}
        onChange={(dateOrder) => remap({ dateOrder })}
      />
      <Toggle
        label={t('reconciliation.swap')}
        value={mapping.reversed}
        onChange={(reversed) => remap({ reversed })}
      />
      <ColumnList
        table={table}
        fields={STATEMENT_FIELDS}
        columns={mapping.columns}
        onChange={(column, field) => remap(withStatementField(table, mapping, column, field))}
      />
    </Screen>
  );
}
