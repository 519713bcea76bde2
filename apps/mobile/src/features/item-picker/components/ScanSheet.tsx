import { Button, Sheet } from '@/components';
import { useText } from '@/providers/text';

import { ItemScanner, type ItemScannerProps } from './ItemScanner';

import type { ReactNode } from 'react';

/** Stays open from one item to the next. */
export function ScanSheet({
  onClose,
  ...scanner
}: ItemScannerProps & { onClose: () => void }): ReactNode {
  const t = useText();
  return (
    <Sheet
      title={t('items.scan')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <ItemScanner {...scanner} />
    </Sheet>
  );
}
