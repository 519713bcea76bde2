import { useFileDialog } from '@mantine/hooks';
import { type ReactNode, useState } from 'react';
import {
  IoCheckmarkCircleOutline,
  IoDocumentAttachOutline,
  IoFolderOpenOutline,
} from 'react-icons/io5';
import { useNavigate, useParams } from 'react-router';

import { Button, Card, EmptyState, Page, showError, Split } from '@/components';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { checkFileSize, openSheet, type Sheet, type SheetPreview } from '@bahi/core/importing';

import { SheetReview } from '../components/SheetReview';
import { SheetTotals } from '../components/SheetTotals';

interface OpenedFile {
  id: string;
  name: string;
  sheet: Sheet;
  imported?: SheetPreview;
}

export function ImportScreen(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const { newId } = useBooks();
  const kind = useParams().kind === 'parties' ? 'parties' : 'items';
  const [file, setFile] = useState<OpenedFile | null>(null);
  const leftOut = file?.imported?.badRows.length;

  async function read(picked: File | undefined): Promise<void> {
    if (!picked) return;
    checkFileSize(picked.size);
    const sheet = openSheet(kind, new Uint8Array(await picked.arrayBuffer()));
    setFile({ id: newId(), name: picked.name, sheet });
  }

  const picker = useFileDialog({
    multiple: false,
    resetOnOpen: true,
    onChange: (files) => read(files?.[0]).catch(showError),
  });
  const choose = {
    icon: IoFolderOpenOutline,
    label: t('importing.chooseFile'),
    onClick: picker.open,
  };

  return (
    <Page
      title={t(`importing.title.${kind}`)}
      subtitle={file?.name}
      back={`/${kind}`}
      actions={file && <Button variant="default" {...choose} />}
    >
      {!file && (
        <Card>
          <EmptyState
            icon={IoDocumentAttachOutline}
            title={t(`importing.intro.${kind}`)}
            message={t('importing.introHint')}
            action={choose}
          />
        </Card>
      )}
      {file && !file.imported && (
        <SheetReview
          key={file.id}
          opened={file.sheet}
          onImported={(imported) => setFile({ ...file, imported })}
        />
      )}
      {file?.imported && (
        <Split aside={<SheetTotals kind={kind} totals={file.imported} />}>
          <Card>
            <EmptyState
              icon={IoCheckmarkCircleOutline}
              tone="good"
              title={t('importing.done')}
              message={leftOut ? t('importing.badRows', { count: leftOut }) : undefined}
              action={{ label: t('common.done'), onClick: () => navigate(`/${kind}`) }}
            />
          </Card>
        </Split>
      )}
    </Page>
  );
}
