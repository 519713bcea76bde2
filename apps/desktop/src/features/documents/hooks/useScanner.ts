import { useWindowEvent } from '@mantine/hooks';
import { useRef } from 'react';
import { flushSync } from 'react-dom';

import { showError } from '@/components';
import { Problem } from '@bahi/core/problems';

/** In milliseconds. A scanner is a keyboard that keeps up a pace no typist can. */
const LONGEST_GAP = 50;
const SHORTEST_CODE = 4;

interface Burst {
  code: string;
  lastKeyAt: number;
  /** Puts back the box that the code is being typed into. */
  undo: () => void;
}

function undoFor(box: EventTarget | null): Burst['undo'] {
  if (box instanceof HTMLSelectElement) {
    const chosen = box.value;
    return () => {
      box.value = chosen;
      box.dispatchEvent(new Event('change', { bubbles: true }));
    };
  }

  const isBox = box instanceof HTMLInputElement || box instanceof HTMLTextAreaElement;
  if (!isBox || box.selectionStart === null) return () => undefined;

  const before = box.value;
  return () => {
    // React would not notice an assignment to `value`.
    box.setRangeText(before, 0, box.value.length, 'select');
    flushSync(() => box.dispatchEvent(new Event('input', { bubbles: true })));
  };
}

/** Takes a barcode followed by Enter wherever the focus is, and leaves that box as it was. */
export function useScanner(onCode: (code: string) => Promise<void>): void {
  const burst = useRef<Burst>(undefined);

  function listen(event: KeyboardEvent): void {
    const { key, timeStamp, target } = event;
    const isAskedFor = target instanceof HTMLInputElement && target.name === 'barcode';
    if (key === 'Shift' || isAskedFor) return;

    const running =
      burst.current && timeStamp - burst.current.lastKeyAt <= LONGEST_GAP
        ? burst.current
        : undefined;
    const isCharacter = key.length === 1 && !event.repeat;
    burst.current = isCharacter
      ? {
          code: (running?.code ?? '') + key,
          lastKeyAt: timeStamp,
          undo: running?.undo ?? undoFor(target),
        }
      : undefined;
    if (key !== 'Enter' || !running || running.code.length < SHORTEST_CODE) return;

    event.preventDefault();
    event.stopPropagation();
    running.undo();
    if (document.querySelector('[aria-modal="true"]'))
      showError(new Problem('entry.scanWhileBusy'));
    else onCode(running.code).catch(showError);
  }

  useWindowEvent('keydown', listen, { capture: true });
}
