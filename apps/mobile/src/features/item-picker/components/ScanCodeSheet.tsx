import { Sheet } from '@/components';
import { useServices } from '@/providers/services';
import { useText } from '@/providers/text';

import { Scanner } from './Scanner';

import type { ReactNode } from 'react';

interface ScanCodeSheetProps {
  onCode: (code: string) => void;
  onClose: () => void;
}

/** Reads one barcode, and closes itself. */
export function ScanCodeSheet({ onCode, onClose }: ScanCodeSheetProps): ReactNode {
  const t = useText();
  const { haptics } = useServices();

  function take(code: string): void {
    haptics.tick();
    onClose();
    onCode(code);
  }

  return (
    <Sheet title={t('items.scan')} onClose={onClose}>
      <Scanner onCode={take} />
    </Sheet>
  );
}
