import { Fragment, useImperativeHandle } from 'react';
import { ScrollView } from 'react-native';

/** Like the real list, it draws only the rows that are near the screen. */
const ROWS_DRAWN = 50;

const drawn = (Part) => (typeof Part === 'function' ? <Part /> : Part);

export function FlashList({ ref, data, renderItem, keyExtractor, ...list }) {
  useImperativeHandle(ref, () => ({
    scrollToEnd: jest.fn(),
    scrollToIndex: jest.fn(),
    scrollToOffset: jest.fn(),
  }));
  return (
    <ScrollView>
      {drawn(list.ListHeaderComponent)}
      {data.length === 0 && drawn(list.ListEmptyComponent)}
      {data.slice(0, ROWS_DRAWN).map((item, index) => (
        <Fragment key={keyExtractor?.(item, index) ?? index}>
          {renderItem({ item, index })}
        </Fragment>
      ))}
      {drawn(list.ListFooterComponent)}
    </ScrollView>
  );
}
