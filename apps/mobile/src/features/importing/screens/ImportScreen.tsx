import { useLocalSearchParams } from 'expo-router';
import { lazy, type ReactNode, Suspense, useState } from 'react';

import { Button, Card, EmptyState, Menu, MenuRow, Screen, Spinner } from '@/components';
import { goBack } from '@/navigation/go-back';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';

import { BadRows } from '../components/BadRows';
import { SheetTotals } from '../components/SheetTotals';
import { useExportSheet } from '../hooks/useExportSheet';
import { usePickFile } from '../hooks/usePickFile';

import type { OpenedSheet } from '../components/SheetReview';
import type { SheetPreview } from '@bahi/core/importing';

// It brings the spreadsheet library with it, which must stay out of the app's start.
const SheetReview = lazy(() => import('../components/SheetReview'));

export function ImportScreen(): ReactNode {
  const t = useText();
  const { newId } = useBooks();
  const kind = useLocalSearchParams().what === 'parties' ? 'parties' : 'items';
  const pickFile = usePickFile();
  const exportSheet = useExportSheet(kind);
  const [file, setFile] = useState<OpenedSheet | null>(null);
  const [imported, setImported] = useState<SheetPreview | null>(null);
  const title = t(`importing.title.${kind}`);

  async function chooseFile(): Promise<void> {
    const picked = await pickFile();
    if (!picked) return;
    const { openSheet } = await import('@bahi/core/importing');
    setFile({ id: newId(), name: picked.name, sheet: openSheet(kind, picked.bytes) });
  }

  if (imported) {
    return (
      <Screen title={title} footer={<Button label={t('common.done')} onPress={goBack} />}>
        <EmptyState
          icon="checkmark-circle-outline"
          tone="good"
          title={t('importing.done')}
          message={file?.name ?? ''}
        />
        <SheetTotals kind={kind} totals={imported} />
        <BadRows rows={imported.badRows} />
      </Screen>
    );
  }

  if (file) {
    return (
      <Suspense
        fallback={
          <Screen title={title}>
            <Spinner />
          </Screen>
        }
      >
        <SheetReview
          key={file.id}
          file={file}
          onChooseAnother={chooseFile}
          onImported={setImported}
        />
      </Suspense>
    );
  }

  return (
    <Screen title={title}>
      <Card style={{ padding: 0 }}>
        <EmptyState
          icon="document-attach-outline"
          title={t(`importing.intro.${kind}`)}
          message={t('importing.introHint')}
          action={{
            label: t('importing.chooseFile'),
            icon: 'folder-open-outline',
            onPress: chooseFile,
          }}
        />
      </Card>
      <Menu>
        <MenuRow
          icon="share-social-outline"
          label={t('importing.export')}
          hint={t('importing.exportHint')}
          onPress={exportSheet}
        />
      </Menu>
    </Screen>
  );
}
