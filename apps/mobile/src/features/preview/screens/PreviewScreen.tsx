import { router } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';

import { Button, IconButton, LoadedScreen, Screen, Segments } from '@/components';
import { DocumentActions } from '@/features/documents/components/DocumentActions';
import { BillPaper } from '@/features/printing/components/paper/BillPaper';
import { ReceiptPaper } from '@/features/printing/components/paper/ReceiptPaper';
import { useRouteId } from '@/navigation/useRouteId';
import { useServices } from '@/providers/services';
import { useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { isRoll, PAPER_SIZES } from '@bahi/core/printing';
import { numberText } from '@bahi/core/records';

import { SendBar } from '../components/SendBar';
import { usePaperSize } from '../hooks/usePaperSize';
import { type Preview, usePreview } from '../hooks/usePreview';
import { useSending } from '../hooks/useSending';

import type { View } from 'react-native';

const SIZE_OPTIONS = PAPER_SIZES.map((size) => ({ value: size, label: size }));

function SetupButtons(): ReactNode {
  const t = useText();
  const isOwner = useIsOwner();
  return (
    <>
      {isOwner && (
        <IconButton
          icon="color-palette-outline"
          label={t('printing.templates.title')}
          onPress={() => router.push('/templates')}
        />
      )}
      <IconButton
        icon="options-outline"
        label={t('printing.printer.title')}
        onPress={() => router.push('/printer')}
      />
    </>
  );
}

interface BillPreviewProps {
  preview: Preview;
  refresh: () => Promise<unknown>;
  onShowAll: () => void;
}

function BillPreview({ preview, refresh, onShowAll }: BillPreviewProps): ReactNode {
  const { document, model, sheet, receipt } = preview;
  const t = useText();
  const { snapshot } = useServices();
  const paper = useRef<View>(null);
  const [size, setSize] = usePaperSize(document.kind);
  const sending = useSending(document.id, size, async () => {
    // The number may have been confirmed only a moment ago.
    await refresh();
    return snapshot(paper);
  });

  return (
    <Screen
      title={t(`common.kinds.${document.kind}`)}
      subtitle={numberText(document.number)}
      actions={<SetupButtons />}
      footer={<SendBar model={model} size={size} sending={sending} />}
    >
      <DocumentActions document={document} />
      <Segments options={SIZE_OPTIONS} value={size} onChange={setSize} />
      {sheet.lines.length < model.lines.length && (
        <Button
          variant="tinted"
          label={t('printing.preview.showAll', { lines: model.lines.length })}
          onPress={onShowAll}
        />
      )}
      {isRoll(size) ? (
        <ReceiptPaper ref={paper} rows={receipt} size={size} />
      ) : (
        <BillPaper ref={paper} model={sheet} />
      )}
    </Screen>
  );
}

export function PreviewScreen(): ReactNode {
  const id = useRouteId();
  const [inFull, setInFull] = useState(false);
  const query = usePreview(id, inFull);
  return (
    <LoadedScreen query={query}>
      {(preview) => (
        <BillPreview preview={preview} refresh={query.refetch} onShowAll={() => setInFull(true)} />
      )}
    </LoadedScreen>
  );
}
