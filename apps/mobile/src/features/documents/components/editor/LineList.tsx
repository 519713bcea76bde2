import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Column, LongList } from '@/components';
import { space, TOUCH_SIZE } from '@/theme';

import type { BillLine, Editing } from '@bahi/core/documents';
import type { FlashListRef } from '@shopify/flash-list';

export interface LinesProps extends Editing {
  /** The bill's lines as priced, while it can be. */
  priced: readonly BillLine[] | undefined;
  above: ReactNode;
  below: ReactNode;
}

interface LineListProps extends Pick<LinesProps, 'above' | 'below'> {
  lines: readonly BillLine[];
  renderLine: (line: BillLine, index: number) => ReactElement;
}

/** Room for the buttons that add the next line. */
const ROOM_BELOW = 2 * (TOUCH_SIZE + space.sm);

/** `scrollToIndex` stops at the last row, and would leave those buttons out of sight. */
function showLastLine(list: FlashListRef<BillLine>): void {
  const endOfLines = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
  const offset = Math.max(0, endOfLines + ROOM_BELOW - list.getWindowSize().height);
  list.scrollToOffset({ offset, animated: true });
}

/** The editor's whole page. Only lines near the screen are drawn, since there can be a thousand. */
export function LineList({ lines, renderLine, above, below }: LineListProps): ReactNode {
  const list = useRef<FlashListRef<BillLine>>(null);
  const countBefore = useRef(lines.length);

  // Waits for the native view to grow, since it cannot scroll past its old end.
  function followNewLine(): void {
    if (list.current && lines.length > countBefore.current) showLastLine(list.current);
    countBefore.current = lines.length;
  }

  return (
    <LongList
      ref={list}
      data={lines}
      keyExtractor={(line) => String(line.key)}
      renderItem={({ item, index }) => renderLine(item, index)}
      ListHeaderComponent={<Column gap="sm">{above}</Column>}
      ListFooterComponent={<Column>{below}</Column>}
      contentContainerStyle={styles.content}
      onContentSizeChange={followNewLine}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
