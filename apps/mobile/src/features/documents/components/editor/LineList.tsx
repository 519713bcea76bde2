import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components';
import { space } from '@/theme';

import type { Editing } from '../../hooks/useEditedBill';
import type { BillLine } from '@bahi/core/documents';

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

/** The editor's whole page. Only lines near the screen are drawn, since there can be a thousand. */
export function LineList({ lines, renderLine, above, below }: LineListProps): ReactNode {
  const list = useRef<FlashListRef<BillLine>>(null);
  const countBefore = useRef(lines.length);

  // A new line is brought into sight, with the buttons that add the next one under it.
  useEffect(() => {
    if (lines.length > countBefore.current && lines.length > 1) {
      void list.current?.scrollToIndex({
        index: lines.length - 1,
        viewPosition: 0.5,
        animated: true,
      });
    }
    countBefore.current = lines.length;
  }, [lines.length]);

  return (
    <FlashList
      ref={list}
      data={lines}
      keyExtractor={(line) => String(line.key)}
      renderItem={({ item, index }) => renderLine(item, index)}
      ListHeaderComponent={<Column gap="sm">{above}</Column>}
      ListFooterComponent={<Column>{below}</Column>}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
