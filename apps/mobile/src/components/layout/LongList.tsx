import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, type ReactNode, type Ref, use, useLayoutEffect, useRef } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

const RowCount = createContext({ current: 0 });

/** FlashList throws if a row reports its size after the list has shrunk past it, as on fast typing. */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactNode {
  const rowCount = use(RowCount);

  function reportSize(event: LayoutChangeEvent): void {
    if (index < rowCount.current) onLayout?.(event);
  }
  return <View {...props} onLayout={reportSize} />;
}

/** FlashList as every list here wants it. */
export function LongList<Row>(
  props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> },
): ReactNode {
  const rowCount = useRef(0);
  useLayoutEffect(() => {
    rowCount.current = props.data?.length ?? 0;
  });

  return (
    <RowCount value={rowCount}>
      <FlashList
        CellRendererComponent={Cell}
        // Otherwise a new row at the top would arrive out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </RowCount>
  );
}
