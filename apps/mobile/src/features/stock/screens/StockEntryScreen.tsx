import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import {
  Button,
  Card,
  confirm,
  FigureRow,
  IconButton,
  ListCard,
  LoadedScreen,
  Screen,
  showToast,
} from '@/components';
import { goBack } from '@/navigation/go-back';
import { useRouteId } from '@/navigation/useRouteId';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { formatDay } from '@bahi/core/dates';
import { withSizeUnbroken } from '@bahi/core/items';
import { formatRupees } from '@bahi/core/money';
import { changeText, movementTitle, type StockEntry, undoStockEntry } from '@bahi/core/stock';
import { dotted } from '@bahi/core/text';
import { unitLabel } from '@bahi/i18n';

import { OpeningSheet } from '../components/OpeningSheet';
import { toneOfChange } from '../components/tone-of-change';
import { useStockEntry } from '../hooks/useStock';

function Entry({ entry }: { entry: StockEntry }): ReactNode {
  const t = useText();
  const undoEntry = useBooksAction(undoStockEntry);
  const [editing, setEditing] = useState(false);
  const opening = entry.table === 'openingStock' ? entry.lines[0] : undefined;

  async function undo(): Promise<void> {
    const agreed = await confirm({
      title: t('stock.undo.title'),
      message: t('stock.undo.message'),
      confirmLabel: t('stock.undo.action'),
      danger: true,
    });
    if (!agreed) return;
    await undoEntry(entry.id);
    showToast(t('stock.undo.done'));
    goBack();
  }

  return (
    <Screen
      title={movementTitle(entry, t)}
      actions={
        opening && (
          <IconButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => setEditing(true)}
          />
        )
      }
      footer={
        <Button
          variant="tinted"
          tone="bad"
          icon="arrow-undo-outline"
          label={t('stock.undo.action')}
          onPress={undo}
        />
      }
    >
      <Card>
        <FigureRow label={t('common.date')} value={formatDay(entry.date)} />
        {entry.cost !== null && (
          <FigureRow label={t('stock.cost')} value={formatRupees(entry.cost)} />
        )}
        {entry.note !== '' && <FigureRow label={t('common.note')} value={entry.note} />}
      </Card>
      {entry.lines.map(({ item, godown, batch, qty }, position) => (
        <ListCard
          key={position}
          leading={null}
          title={withSizeUnbroken(item.name)}
          subtitle={dotted(godown, batch)}
          value={`${changeText(qty)} ${unitLabel(t, item.unit, qty)}`}
          valueTone={toneOfChange(qty)}
          onPress={() => router.push(`/item/${item.id}`)}
        />
      ))}
      {editing && opening && (
        <OpeningSheet entry={entry} line={opening} onClose={() => setEditing(false)} />
      )}
    </Screen>
  );
}

export function StockEntryScreen(): ReactNode {
  const id = useRouteId();
  return (
    <LoadedScreen query={useStockEntry(id)}>{(entry) => <Entry entry={entry} />}</LoadedScreen>
  );
}
