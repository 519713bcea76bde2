import { type ReactNode, useState } from 'react';

import { ActionSheet, Button, IconButton, type MenuRowProps, Row } from '@/components';
import { usePrinterSetup } from '@/features/printing/hooks/usePrinterSetup';
import { useText } from '@/providers/text';
import { isRoll, type PaperSize, type PrintModel } from '@bahi/core/printing';

import type { Sending } from '../hooks/useSending';

interface SendBarProps {
  model: PrintModel;
  size: PaperSize;
  sending: Sending;
}

export function SendBar({ model, size, sending }: SendBarProps): ReactNode {
  const t = useText();
  const [{ device }] = usePrinterSetup();
  const [isChoosing, setChoosing] = useState(false);

  const otherWays: MenuRowProps[] = [
    {
      icon: 'logo-whatsapp',
      tone: 'good',
      label: t('printing.preview.whatsApp'),
      onPress: sending.sendMessage,
    },
    { icon: 'image-outline', label: t('printing.preview.shareImage'), onPress: sending.shareImage },
    { icon: 'print-outline', label: t('printing.preview.printImage'), onPress: sending.printImage },
  ];
  if (model.copies.length > 1) {
    otherWays.push({
      icon: 'copy-outline',
      label: t('printing.preview.printCopies'),
      onPress: sending.printCopies,
    });
  }
  if (device && isRoll(size)) {
    otherWays.push({
      icon: 'document-outline',
      label: t('printing.preview.printPdf'),
      onPress: sending.printPdf,
    });
  }

  return (
    <Row gap="sm">
      <IconButton
        icon="ellipsis-horizontal"
        tone="brand"
        label={t('printing.preview.otherWays')}
        onPress={() => setChoosing(true)}
      />
      <Button
        fill
        variant="tinted"
        icon="print-outline"
        label={t('common.print')}
        onPress={sending.print}
      />
      <Button
        fill
        icon="share-social-outline"
        label={t('common.share')}
        onPress={sending.sharePdf}
      />
      {isChoosing && (
        <ActionSheet
          title={t('printing.preview.otherWays')}
          actions={otherWays}
          onClose={() => setChoosing(false)}
        />
      )}
    </Row>
  );
}
