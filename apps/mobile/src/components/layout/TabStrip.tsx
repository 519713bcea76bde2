import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';

import { layout, space, TOUCH_SIZE } from '@/theme';

import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

import type { ChoiceProps } from '../form/option';

const HINT_WIDTH = 20;

/** Says that there is more on this side, and fades out the word that the edge cuts. */
function MoreHint({ side, ground }: { side: 'left' | 'right'; ground: string }): ReactNode {
  const look = { [side]: 0, backgroundColor: ground, boxShadow: `0 0 8px 8px ${ground}` };
  return (
    <View style={[styles.hint, layout.centre, look]}>
      <Icon name={side === 'left' ? 'chevron-back' : 'chevron-forward'} size={16} />
    </View>
  );
}

/** The row stays at its start if the chosen tab shows there, and otherwise centres that tab. */
function offsetToShow(tab: LayoutRectangle | undefined, rowWidth: number): number {
  if (!tab || rowWidth === 0 || tab.x + tab.width + HINT_WIDTH <= rowWidth) return 0;
  return tab.x + (tab.width - rowWidth) / 2;
}

interface TabStripProps<Value> extends ChoiceProps<Value> {
  /** The colour behind the tabs. */
  ground: string;
  renderTab: (label: string, selected: boolean) => ReactNode;
}

/** Tabs that share a row. It scrolls sideways when their labels need more room than there is. */
export function TabStrip<Value>({
  options,
  value,
  onChange,
  ground,
  renderTab,
}: TabStripProps<Value>): ReactNode {
  const row = useRef<ScrollView>(null);
  const [places, setPlaces] = useState<Record<number, LayoutRectangle>>({});
  const [width, setWidth] = useState(0);
  const [fullWidth, setFullWidth] = useState(0);
  const [offset, setOffset] = useState(0);

  const chosen = options.findIndex((option) => option.value === value);
  const wantedOffset = offsetToShow(places[chosen], width);
  useEffect(() => {
    row.current?.scrollTo({ x: wantedOffset });
  }, [wantedOffset, chosen]);

  function notePlace(index: number, place: LayoutRectangle): void {
    setPlaces((known) => ({ ...known, [index]: place }));
  }

  return (
    <View role="tablist" style={[styles.strip, { backgroundColor: ground }]}>
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={styles.tabs}
        scrollEventThrottle={16}
        onScroll={(event) => setOffset(event.nativeEvent.contentOffset.x)}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={(contentWidth) => setFullWidth(contentWidth)}
      >
        {options.map((option, index) => (
          <Tappable
            key={String(option.value)}
            role="tab"
            aria-selected={index === chosen}
            onLayout={(event) => notePlace(index, event.nativeEvent.layout)}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            {renderTab(option.label, index === chosen)}
          </Tappable>
        ))}
      </ScrollView>
      {offset > space.sm && <MoreHint side="left" ground={ground} />}
      {width > 0 && fullWidth - width - offset > space.sm && (
        <MoreHint side="right" ground={ground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { overflow: 'hidden' },
  tabs: { flexGrow: 1, paddingHorizontal: space.xs },
  tab: { flexGrow: 1, minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  hint: { position: 'absolute', top: 0, bottom: 0, width: HINT_WIDTH, pointerEvents: 'none' },
});
