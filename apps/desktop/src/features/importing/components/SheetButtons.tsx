import { IoDownloadOutline, IoPushOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';

import { Button } from '@/components';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { download } from '@/services/download';

import type { SheetKind } from '@bahi/core/importing';
import type { ReactNode } from 'react';

export function SheetButtons({ kind }: { kind: SheetKind }): ReactNode {
  const t = useText();
  const books = useBooks();
  const navigate = useNavigate();

  async function exportAll(): Promise<void> {
    const { exportSheet } = await import('@bahi/core/importing');
    const { name, mimeType, bytes } = await exportSheet(books, kind);
    download(name, mimeType, bytes);
  }

  return (
    <>
      <Button
        variant="default"
        icon={IoPushOutline}
        label={t('importing.import')}
        onClick={() => navigate(`/${kind}/import`)}
      />
      <Button
        variant="default"
        icon={IoDownloadOutline}
        label={t('importing.export')}
        onClick={exportAll}
      />
    </>
  );
}
