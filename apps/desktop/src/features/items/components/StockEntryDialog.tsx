import { zodResolver } from '@hookform/resolvers/zod';
import { Group, Stack } from '@mantine/core';
import { useForm } from 'react-hook-form';
import { IoArrowUndoOutline } from 'react-icons/io5';

import {
  Button,
  confirm,
  DateField,
  Dialog,
  FieldRow,
  FigureRow,
  FormDialog,
  LoadedDialog,
  MoneyField,
  showToast,
} from '@/components';
import { useBooksAction, useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import { formatDay } from '@bahi/core/dates';
import {
  changeText,
  correctOpeningStock,
  getStockEntry,
  movementTitle,
  openingFormSchema,
  openingFormValues,
  type StockEntry,
  type StockEntryLine,
  undoStockEntry,
} from '@bahi/core/stock';
import { dotted } from '@bahi/core/text';
import { unitLabel } from '@bahi/i18n';

import { QuantityField } from './QuantityField';

import type { RecordDialogProps } from '@/navigation/useOpenRecord';
import type { ReactNode } from 'react';

interface EntryProps {
  entry: StockEntry;
  onClose: () => void;
}

function UndoButton({ entry, onClose }: EntryProps): ReactNode {
  const t = useText();
  const undo = useBooksAction(undoStockEntry);
  const label = t('stock.undo.action');

  async function askAndUndo(): Promise<void> {
    const question = { title: t('stock.undo.title'), message: t('stock.undo.message') };
    if (!(await confirm({ ...question, confirmLabel: label, danger: true }))) return;
    await undo(entry.id);
    onClose();
    showToast(t('stock.undo.done'));
  }

  return (
    <Button
      variant="subtle"
      tone="bad"
      icon={IoArrowUndoOutline}
      label={label}
      onClick={askAndUndo}
    />
  );
}

function OpeningForm({ entry, line, onClose }: EntryProps & { line: StockEntryLine }): ReactNode {
  const t = useText();
  const correct = useBooksAction(correctOpeningStock);
  const form = useForm({
    resolver: zodResolver(openingFormSchema),
    defaultValues: openingFormValues({ date: entry.date, qty: line.qty }),
  });
  const { control } = form;

  return (
    <FormDialog
      title={movementTitle(entry, t)}
      form={form}
      onSave={(changes) => correct(entry.id, changes)}
      onClose={onClose}
      footer={<UndoButton entry={entry} onClose={onClose} />}
    >
      <FieldRow>
        <QuantityField
          control={control}
          name="qty"
          label={t('common.quantity')}
          unit={line.item.unit}
          data-autofocus
        />
        <DateField control={control} name="date" label={t('common.date')} />
      </FieldRow>
      <MoneyField
        control={control}
        name="cost"
        label={t('stock.cost')}
        description={t('stock.sameCostHint')}
      />
    </FormDialog>
  );
}

function Entry({ entry, onClose }: EntryProps): ReactNode {
  const t = useText();
  const { table, date, note, lines } = entry;
  if (table === 'openingStock' && lines[0])
    return <OpeningForm entry={entry} line={lines[0]} onClose={onClose} />;

  return (
    <Dialog title={movementTitle(entry, t)} size="lg" onClose={onClose}>
      <Stack gap="sm">
        <FigureRow label={t('common.date')} value={formatDay(date)} />
        {note !== '' && <FigureRow label={t('common.note')} value={note} />}
        {lines.map(({ item, godown, batch, qty }, index) => (
          <FigureRow
            key={index}
            strong
            label={dotted(item.name, godown, batch)}
            value={`${changeText(qty)} ${unitLabel(t, item.unit, qty)}`}
          />
        ))}
        <Group justify="space-between" mt="xs">
          <UndoButton entry={entry} onClose={onClose} />
          <Button variant="default" label={t('common.close')} data-autofocus onClick={onClose} />
        </Group>
      </Stack>
    </Dialog>
  );
}

export function StockEntryDialog({ id, onClose }: RecordDialogProps): ReactNode {
  const query = useBooksQuery(['stockEntry', id], (books) => getStockEntry(books, id));
  return (
    <LoadedDialog query={query} onClose={onClose}>
      {(entry) => <Entry entry={entry} onClose={onClose} />}
    </LoadedDialog>
  );
}
