import { type RefObject, useEffect, useRef, useState } from 'react';

import { TOUCH_SIZE } from '@/theme';

import type { LayoutChangeEvent, ScrollView } from 'react-native';

type NoteLayout = (index: number, event: LayoutChangeEvent) => void;

/** Scrolls a row of options so that the chosen one shows, with a little of the one before it. */
export function useChosenInSight(chosenIndex: number): [RefObject<ScrollView | null>, NoteLayout] {
  const row = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Record<number, number>>({});
  const start = starts[chosenIndex] ?? 0;

  useEffect(() => {
    row.current?.scrollTo({ x: Math.max(0, start - TOUCH_SIZE) });
  }, [start]);

  function noteLayout(index: number, { nativeEvent }: LayoutChangeEvent): void {
    setStarts((known) => ({ ...known, [index]: nativeEvent.layout.x }));
  }
  return [row, noteLayout];
}
