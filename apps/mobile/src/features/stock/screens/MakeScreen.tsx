import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  DateField,
  FormScreen,
  IconButton,
  ListCard,
  LoadedScreen,
  Pair,
  Pill,
  Row,
  Section,
  SelectField,
  showToast,
} from '@/components';
import { NewBatchFields } from '@/features/items/components/NewBatchFields';
import { QuantityField } from '@/features/items/components/QuantityField';
import { useBooksAction } from '@/providers/queries';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import { space } from '@/theme';
import { stockLabel } from '@bahi/core/items';
import {
  makeFormSchema,
  makeFormValues,
  manufacture,
  type MaterialNeed,
  materialsForTyped,
  type RecipeStock,
  steppedByRecipe,
} from '@bahi/core/stock';

import { useConfirmBelowZero } from '../hooks/useConfirmBelowZero';
import { useRecipeStock } from '../hooks/useRecipes';

import type { ReactNode } from 'react';

function Material({ need: { item, qty, available, short } }: { need: MaterialNeed }): ReactNode {
  const t = useText();
  const shortage = t('stock.make.short', { stock: stockLabel(t, item, short) });
  return (
    <ListCard
      leading={null}
      title={item.name}
      subtitle={t('stock.make.available', { stock: stockLabel(t, item, available) })}
      value={stockLabel(t, item, qty)}
    >
      {short > 0 && (
        <Row>
          <Pill tone="bad" label={shortage} />
        </Row>
      )}
    </ListCard>
  );
}

/** Ends a quantity's box with a button each for less and more. */
function Steps({ name, onStep }: { name: string; onStep: (step: 1 | -1) => void }): ReactNode {
  const t = useText();
  return (
    <Row gap="xs" style={{ marginRight: -space.sm, paddingVertical: space.xs }}>
      <IconButton
        icon="remove"
        tone="brand"
        label={t('common.oneLess', { name })}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="add"
        tone="brand"
        label={t('common.oneMore', { name })}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

function MakeForm({ stock }: { stock: RecipeStock }): ReactNode {
  const t = useText();
  const make = useBooksAction(manufacture);
  const confirmBelowZero = useConfirmBelowZero();
  const form = useForm({
    resolver: zodResolver(makeFormSchema(stock)),
    defaultValues: makeFormValues(stock, useToday()),
  });
  const { control } = form;
  const { recipe, output } = stock;
  const [qty, godownId, date] = useWatch({ control, name: ['qty', 'godownId', 'date'] });
  const needs = materialsForTyped(stock, { qty, godownId, date });
  const godowns = output.godowns.map(({ id, name }) => ({ value: id, label: name }));

  function stepQty(step: 1 | -1): void {
    form.setValue('qty', steppedByRecipe(stock, qty, step), { shouldValidate: true });
  }

  function showMade(id: string): void {
    showToast(t('common.saved'));
    router.replace(`/stock-entry/${id}`);
  }

  return (
    <FormScreen
      title={output.item.name}
      form={form}
      saveLabel={t('stock.make.action')}
      beforeSave={() => confirmBelowZero(needs.some((need) => need.short > 0))}
      onSave={(order) => make(recipe.id, order)}
      onSaved={showMade}
      actions={
        <IconButton
          icon="create-outline"
          label={t('stock.recipes.edit')}
          onPress={() => router.replace(`/edit-recipe?id=${recipe.id}`)}
        />
      }
    >
      <QuantityField
        control={control}
        name="qty"
        label={t('stock.make.qty')}
        unit={output.item.unit}
        after={<Steps name={output.item.name} onStep={stepQty} />}
      />
      {output.item.batchTracked && (
        <NewBatchFields control={control} codeName="batchCode" expiryName="expiry" />
      )}
      <Pair>
        <DateField control={control} name="date" label={t('common.date')} />
        {godowns.length > 1 && (
          <SelectField
            control={control}
            name="godownId"
            label={t('stock.godowns.one')}
            options={godowns}
          />
        )}
      </Pair>
      <Section title={t('stock.recipes.materials')}>
        {needs.map((need) => (
          <Material key={need.item.id} need={need} />
        ))}
      </Section>
    </FormScreen>
  );
}

export function MakeScreen(): ReactNode {
  const recipeId = z.string().catch('').parse(useLocalSearchParams().recipeId);
  return (
    <LoadedScreen query={useRecipeStock(recipeId)}>
      {(stock) => <MakeForm stock={stock} />}
    </LoadedScreen>
  );
}
