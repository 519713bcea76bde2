import { type ReactNode, useRef } from 'react';
import {
  type FocusEvent,
  type LayoutChangeEvent,
  ScrollView,
  View,
  type ViewProps,
} from 'react-native';

import { space, TOUCH_SIZE } from '@/theme';

/** The part of a sheet that scrolls. As the keyboard squeezes it, the field in use stays in sight. */
export function SheetScroll(contentProps: ViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const field = useRef<FocusEvent['target']>(null);

  function showField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const isStillOpening = layout.height < TOUCH_SIZE;
    if (!content.current || isStillOpening) return;
    field.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.max(0, top + height + space.md - layout.height);
      scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" onLayout={showField}>
      <View
        {...contentProps}
        ref={content}
        collapsable={false}
        onFocus={(event) => (field.current = event.target)}
        onBlur={() => (field.current = null)}
      />
    </ScrollView>
  );
}
