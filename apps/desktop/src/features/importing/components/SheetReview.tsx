import { Checkbox, Group, Progress, Radio } from '@mantine/core';
import { type ReactNode, useId, useState } from 'react';

import { Button, Card, DataTable, Failure, Notice, Select, Split, Strong } from '@/components';
import { useBooksAction, useBooksQuery } from '@/providers/queries';
import { i18n, useText } from '@/providers/text';
import { letPageDraw } from '@/services/pause';
import { PAGE_SIZE } from '@bahi/core/books';
import {
  type Asked,
  type BadRow,
  CHOICES,
  FIELD_LABELS,
  fieldAt,
  importSheet,
  listColumns,
  previewSheet,
  type Sheet,
  SHEET_FIELDS,
  type SheetPreview,
  type TableColumn,
  withAnswer,
  withSheetField,
} from '@bahi/core/importing';
import { formatPercent } from '@bahi/core/money';
import { describeCode } from '@bahi/i18n';

import { SheetTotals } from './SheetTotals';

interface Editing {
  sheet: Sheet;
  onChange: (sheet: Sheet) => void;
}

function Question({ question, name, sheet, onChange }: Asked & Editing): ReactNode {
  const t = useText();
  return (
    <Card title={t(`importing.questions.${question}`, { name })}>
      <Group>
        {CHOICES[question].map((answer) => (
          <Radio
            key={answer}
            name={question}
            label={
              typeof answer === 'number' ? formatPercent(answer) : t(`importing.answers.${answer}`)
            }
            checked={sheet.answers[question] === answer}
            onChange={() => onChange(withAnswer(sheet, question, answer))}
          />
        ))}
      </Group>
    </Card>
  );
}

function BadRows({ rows }: { rows: BadRow[] }): ReactNode {
  const t = useText();
  const [shown, setShown] = useState(PAGE_SIZE);
  const title = t('importing.badRows', { count: rows.length });
  return (
    <DataTable
      label={title}
      rows={rows.slice(0, shown)}
      keyOf={(_row, index) => index}
      onEndReached={() => shown < rows.length && setShown(shown + PAGE_SIZE)}
      columns={[
        { title, cell: ({ row, text }) => `${t('importing.row', { row })}: ${text}` },
        {
          title: t('stock.reason'),
          cell: ({ reason, details }) => (
            <Strong tone="bad">{describeCode(i18n, reason, details)}</Strong>
          ),
        },
      ]}
    />
  );
}

function SheetColumns({ sheet, onChange }: Editing): ReactNode {
  const t = useText();
  const options = [null, ...SHEET_FIELDS[sheet.kind]].map((value) => ({
    value,
    label: t(value ? FIELD_LABELS[value] : 'importing.notUsed'),
  }));

  function choiceFor({ column, name }: TableColumn): ReactNode {
    return (
      <Select
        aria-label={name}
        options={options}
        value={fieldAt(sheet.columns, column)}
        onChange={(field) => onChange(withSheetField(sheet, column, field))}
      />
    );
  }

  return (
    <DataTable
      label={t('importing.columns')}
      rows={listColumns(sheet.table)}
      keyOf={({ column }) => column}
      columns={[
        { title: t('common.name'), cell: ({ name }) => <Strong>{name}</Strong> },
        { title: t('importing.fields.description'), cell: ({ example }) => example },
        { title: t('importing.columns'), width: 280, cell: choiceFor },
      ]}
    />
  );
}

/** What a file would change, with the means to correct how it is read. */
export function SheetReview({
  opened,
  onImported,
}: {
  opened: Sheet;
  onImported: (totals: SheetPreview) => void;
}): ReactNode {
  const t = useText();
  const save = useBooksAction(importSheet);
  const [sheet, setSheet] = useState(opened);
  const [leaveOutBadRows, setLeaveOutBadRows] = useState(false);
  const [failure, setFailure] = useState<unknown>(null);
  const [share, setShare] = useState<number | null>(null);
  const { data: preview, error } = useBooksQuery(
    ['sheetPreview', useId(), sheet.columns, sheet.answers],
    async (books) =>
      sheet.columns.name === undefined
        ? null
        : previewSheet(books, sheet, onProgress).finally(() => setShare(null)),
  );

  function onProgress(done: number): Promise<void> {
    setShare(done);
    return letPageDraw();
  }

  async function start(): Promise<void> {
    setFailure(null);
    await save(sheet, { leaveOutBadRows, onProgress }).then(onImported, setFailure);
    setShare(null);
  }

  const badRows = preview?.badRows ?? [];
  const summary = (
    <>
      <Failure error={error} />
      {preview === null && <Notice tone="warning" message={t('importing.problems.noNameColumn')} />}
      {preview?.settled === false && <Notice message={t('importing.problems.unanswered')} />}
      {preview?.settled && <SheetTotals kind={sheet.kind} totals={preview} />}
      <Card>
        {badRows.length > 0 && (
          <Checkbox
            label={t('importing.leaveOutBadRows')}
            checked={leaveOutBadRows}
            onChange={({ target }) => setLeaveOutBadRows(target.checked)}
          />
        )}
        <Failure error={failure} />
        <Button label={t('importing.import')} disabled={!preview} onClick={start} />
        {share !== null && (
          <Progress
            aria-label={t('importing.working', { percent: Math.floor(share * 100) })}
            value={share * 100}
          />
        )}
      </Card>
    </>
  );

  return (
    <Split aside={summary}>
      {preview?.questions.map((asked) => (
        <Question key={asked.question} {...asked} sheet={sheet} onChange={setSheet} />
      ))}
      {badRows.length > 0 && <BadRows rows={badRows} />}
      <SheetColumns sheet={sheet} onChange={setSheet} />
    </Split>
  );
}
