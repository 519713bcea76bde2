import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';

import { Button, IconButton, Loaded, Notice, Screen, Toggle } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import {
  importSheet,
  type Sheet,
  SHEET_FIELDS,
  type SheetPreview,
  withSheetField,
} from '@bahi/core/importing';

import { BadRows } from './BadRows';
import { ColumnList } from './ColumnList';
import { SheetQuestions } from './SheetQuestions';
import { SheetTotals } from './SheetTotals';
import { Working } from './Working';
import { useProgress } from '../hooks/useProgress';
import { useSheetPreview } from '../hooks/useSheetPreview';

export interface OpenedSheet {
  id: string;
  name: string;
  sheet: Sheet;
}

interface SheetReviewProps {
  file: OpenedSheet;
  onChooseAnother: () => unknown;
  onImported: (totals: SheetPreview) => void;
}

export default function SheetReview({
  file,
  onChooseAnother,
  onImported,
}: SheetReviewProps): ReactNode {
  const t = useText();
  const [sheet, setSheet] = useState(file.sheet);
  const [leaveOutBadRows, setLeaveOutBadRows] = useState(false);
  const [importing, setImporting] = useState(false);
  const progress = useProgress();
  const query = useSheetPreview(file.id, sheet, progress);
  const save = useBooksAction(importSheet);

  // Leaving would look like cancelling, while the import went on unseen.
  usePreventRemove(importing, () => {});

  async function start(): Promise<void> {
    setImporting(true);
    const saving = progress.track((onProgress) => save(sheet, { leaveOutBadRows, onProgress }));
    onImported(await saving.finally(() => setImporting(false)));
  }

  function renderPreview(preview: SheetPreview | null): ReactNode {
    if (!preview) return <Notice tone="warning" message={t('importing.problems.noNameColumn')} />;
    return (
      <>
        <SheetQuestions sheet={sheet} questions={preview.questions} onChange={setSheet} />
        {preview.settled && <SheetTotals kind={sheet.kind} totals={preview} />}
        <BadRows rows={preview.badRows} />
      </>
    );
  }

  return (
    <Screen
      title={t(`importing.title.${sheet.kind}`)}
      subtitle={file.name}
      actions={
        <IconButton
          icon="folder-open-outline"
          label={t('importing.chooseFile')}
          disabled={importing}
          onPress={onChooseAnother}
        />
      }
      footer={
        <>
          {!!query.data?.badRows.length && (
            <Toggle
              label={t('importing.leaveOutBadRows')}
              value={leaveOutBadRows}
              onChange={setLeaveOutBadRows}
            />
          )}
          <Working share={progress.share} />
          <Button label={t('importing.import')} disabled={!query.data} onPress={start} />
        </>
      }
    >
      <Loaded query={query}>{renderPreview}</Loaded>
      <ColumnList
        table={sheet.table}
        fields={SHEET_FIELDS[sheet.kind]}
        columns={sheet.columns}
        onChange={(column, field) => setSheet(withSheetField(sheet, column, field))}
      />
    </Screen>
  );
}
