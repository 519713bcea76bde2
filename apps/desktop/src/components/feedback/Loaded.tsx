import { Center, Loader } from '@mantine/core';
import { IoAlertCircleOutline } from 'react-icons/io5';

import { i18n, useText } from '@/providers/text';
import { describeError } from '@bahi/i18n';

import { EmptyState } from './EmptyState';

import type { Query } from '@/providers/queries';
import type { ReactNode } from 'react';

export interface LoadedProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

export function Spinner(): ReactNode {
  const t = useText();
  return (
    <Center p="xl">
      <Loader role="progressbar" aria-label={t('common.loading')} />
    </Center>
  );
}

/** Draws its children once a query has its data, and until then a spinner or what went wrong. */
export function Loaded<Data>({
  query: { data, error, refetch },
  children,
}: LoadedProps<Data>): ReactNode {
  const t = useText();
  if (!error) return data === undefined ? <Spinner /> : children(data);

  return (
    <EmptyState
      icon={IoAlertCircleOutline}
      tone="bad"
      title={t('common.couldNotLoad')}
      message={describeError(i18n, error)}
      action={{ label: t('common.retry'), onClick: refetch }}
    />
  );
}

/** The same for a whole page. */
export function LoadedPage<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined && !query.error) return children(query.data);
  return (
    <Center component="main" flex={1}>
      <Loaded query={query}>{children}</Loaded>
    </Center>
  );
}
