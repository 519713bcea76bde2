import { ActivityIndicator, View } from 'react-native';

import { i18n, useText } from '@/providers/text';
import { space, useTheme } from '@/theme';
import { describeError } from '@bahi/i18n';

import { EmptyState } from './EmptyState';
import { Screen } from '../layout/Screen';

import type { Query } from '@/providers/queries';
import type { ReactNode } from 'react';

interface LoadedProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

export function Spinner(): ReactNode {
  const t = useText();
  const { colors } = useTheme();
  return (
    <View accessible aria-label={t('common.loading')} style={{ padding: space.xxl }}>
      <ActivityIndicator size="large" color={colors.accent} />
    </View>
  );
}

/** Draws its children once a query has its data, and until then a spinner or what went wrong. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const t = useText();
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="bad"
        title={t('common.couldNotLoad')}
        message={describeError(i18n, query.error)}
        action={{ label: t('common.retry'), onPress: () => query.refetch() }}
      />
    );
  }
  return query.data === undefined ? <Spinner /> : children(query.data);
}

/** The same for a whole screen, so that there is a way back while it loads or if it fails. */
export function LoadedScreen<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined && !query.error) return children(query.data);
  return (
    <Screen title="">
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}
