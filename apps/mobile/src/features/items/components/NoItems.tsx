import { router } from 'expo-router';

import { EmptyState } from '@/components';
import { useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';

import type { ItemFilter } from '@bahi/core/items';
import type { ReactNode } from 'react';

export function NoItems({ filter }: { filter: ItemFilter }): ReactNode {
  const t = useText();
  const isOwner = useIsOwner();
  const addCatalogue = { label: t('items.addCatalogue'), onPress: () => router.push('/catalogue') };

  if (filter !== 'all') {
    return (
      <EmptyState
        icon={filter === 'archived' ? 'archive-outline' : 'checkmark-circle-outline'}
        title={t('items.nothing.title')}
        message={t(`items.nothing.${filter}`)}
      />
    );
  }
  return (
    <EmptyState
      icon="cube-outline"
      title={t('items.emptyTitle')}
      message={t(isOwner ? 'items.emptyMessage' : 'items.emptyForBiller')}
      action={isOwner ? addCatalogue : undefined}
    />
  );
}
