import { type ScrollViewProps, StyleSheet, View } from 'react-native';

import { useSync } from '@/providers/session';
import { useText } from '@/providers/text';
import { space } from '@/theme';

import { EmptyState } from '../feedback/EmptyState';
import { Loaded } from '../feedback/Loaded';
import { usePress } from '../usePress';
import { LongList } from './LongList';

import type { Query } from '@/providers/queries';
import type { ReactElement, ReactNode } from 'react';

interface ListProps<Row> {
  query: Query<readonly Row[]> & { loadMore?: () => void };
  keyOf: (row: Row, index: number) => string;
  renderRow: (row: Row) => ReactElement;
  /** What to show when there is nothing yet. */
  empty: ReactElement;
  /** A search or filter is on, so an empty list only means that nothing matched. */
  filtered?: boolean;
  /** Scrolls away with the rows. */
  header?: ReactElement;
  onScroll?: ScrollViewProps['onScroll'];
}

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

/** A long list of cards with its loading, empty and error states. Pulling it down syncs. */
export function List<Row>({
  query,
  keyOf,
  renderRow,
  empty,
  filtered,
  header,
  onScroll,
}: ListProps<Row>): ReactNode {
  const t = useText();
  const sync = useSync();
  const pull = usePress(() => sync.syncNow());
  const noMatch = (
    <EmptyState
      icon="search-outline"
      title={t('common.noMatch')}
      message={t('common.noMatchHint')}
    />
  );

  return (
    <Loaded query={query}>
      {(rows) => (
        <LongList
          data={rows}
          keyExtractor={keyOf}
          renderItem={({ item }) => renderRow(item)}
          ItemSeparatorComponent={Gap}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={styles.header}
          ListEmptyComponent={filtered ? noMatch : empty}
          contentContainerStyle={styles.content}
          keyboardDismissMode="on-drag"
          onScroll={onScroll}
          onEndReached={query.loadMore}
          refreshing={pull.working}
          onRefresh={pull.press}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xxl },
  header: { paddingBottom: space.md },
  gap: { height: space.md },
});
