import { router } from 'expo-router';

import { EmptyState, IconButton, ListCard, Loaded, Screen, Section, Text } from '@/components';
import { useText } from '@/providers/text';
import { formatDay } from '@bahi/core/dates';
import { stockLabel } from '@bahi/core/items';

import { useRecentlyMade, useRecipes } from '../hooks/useRecipes';

import type { FullRecipe } from '@bahi/core/stock';
import type { ReactNode } from 'react';

function addRecipe(): void {
  router.push('/edit-recipe');
}

function Recipes({ recipes }: { recipes: FullRecipe[] }): ReactNode {
  const t = useText();
  if (recipes.length === 0) {
    return (
      <EmptyState
        icon="construct-outline"
        title={t('stock.recipes.emptyTitle')}
        message={t('stock.recipes.emptyMessage')}
        action={{ label: t('stock.recipes.add'), onPress: addRecipe }}
      />
    );
  }
  return (
    <Section title={t('stock.recipes.title')}>
      {recipes.map(({ id, output, materials }) => (
        <ListCard
          key={id}
          title={output.item.name}
          subtitle={materials.map(({ item }) => item.name).join(', ')}
          trailing={
            <Text variant="smallStrong" tone="brand">
              {t('stock.make.action')}
            </Text>
          }
          onPress={() => router.push(`/make?recipeId=${id}`)}
        />
      ))}
    </Section>
  );
}

function RecentlyMade(): ReactNode {
  const t = useText();
  const runs = useRecentlyMade().data ?? [];
  if (runs.length === 0) return null;

  return (
    <Section title={t('stock.make.recent')}>
      {runs.map(({ id, date, item, qty }) => (
        <ListCard
          key={id}
          leading={null}
          title={item.name}
          subtitle={formatDay(date)}
          value={stockLabel(t, item, qty)}
          onPress={() => router.push(`/stock-entry/${id}`)}
        />
      ))}
    </Section>
  );
}

export function ManufactureScreen(): ReactNode {
  const t = useText();
  return (
    <Screen
      title={t('stock.entries.manufacture')}
      actions={
        <IconButton icon="add" tone="brand" label={t('stock.recipes.add')} onPress={addRecipe} />
      }
    >
      <Loaded query={useRecipes()}>{(recipes) => <Recipes recipes={recipes} />}</Loaded>
      <RecentlyMade />
    </Screen>
  );
}
