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
  StepButton,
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

import type { Translate } from '@bahi/i18n';
import type { ReactNode } from 'react';

function shortageText(t: Translate, { item, short }: MaterialNeed): string {
  return t('stock.make.short', { stock: stockLabel(t, item, short) });
}

function Material({ need }: { need: MaterialNeed }): ReactNode {
  const t = useText();
  const { item, qty, available, short } = need;
  return (
    <ListCard
      leading={null}
      title={item.name}
      subtitle={t('stock.make.available', { stock: stockLabel(t, item, available) })}
      value={stockLabel(t, item, qty)}
    >
      {short > 0 && (
        <Row>
          <Pill tone="bad" label={shortageText(t, need)} />
        </Row>
      )}
    </ListCard>
  );
}

/** Ends a quantity's box with a button each for less and more. */
function Steps({ name, onStep }: { name: string; onStep: (step: 1 | -1) => void }): ReactNode {
  return (
    <Row gap="xs" style={{ marginRight: -space.sm, paddingVertical: space.xs }}>
      <StepButton name={name} step={-1} onStep={onStep} />
      <StepButton name={name} step={1} onStep={onStep} />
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

  function confirmShortages(): Promise<boolean> {
    const shortages = needs
      .filter((need) => need.short > 0)
      .map((need) => `${need.item.name}: ${shortageText(t, need)}`);
    return confirmBelowZero(shortages.length > 0, shortages);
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
      beforeSave={confirmShortages}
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
