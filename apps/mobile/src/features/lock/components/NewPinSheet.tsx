import { type ReactNode, useState } from 'react';

import { Sheet } from '@/components';
import { useText } from '@/providers/text';

import { PinPad } from './PinPad';

interface NewPinSheetProps {
  onChosen: (pin: string) => Promise<void>;
  onClose: () => void;
}

/** Takes a PIN twice. */
export function NewPinSheet({ onChosen, onClose }: NewPinSheetProps): ReactNode {
  const t = useText();
  const [first, setFirst] = useState<string | null>(null);
  const [differed, setDiffered] = useState(false);

  async function take(pin: string): Promise<void> {
    if (pin === first) return onChosen(pin);
    setDiffered(first !== null);
    setFirst(first === null ? pin : null);
  }

  return (
    <Sheet title={t('lock.title')} onClose={onClose}>
      <PinPad
        title={t(first === null ? 'lock.newPin' : 'lock.repeatPin')}
        error={differed ? t('lock.pinsDiffer') : undefined}
        onComplete={take}
      />
    </Sheet>
  );
}
