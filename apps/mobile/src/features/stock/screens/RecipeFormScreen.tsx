import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useFieldArray, useForm, useFormState, useWatch } from 'react-hook-form';

import {
  Button,
  confirm,
  errorText,
  FormScreen,
  IconButton,
  LoadedScreen,
  PickerButton,
  Row,
  Section,
  showToast,
  Text,
} from '@/components';
import { ItemPicker } from '@/features/item-picker/components/ItemPicker';
import { QuantityField } from '@/features/items/components/QuantityField';
import { goBack } from '@/navigation/go-back';
import { useEditedId } from '@/navigation/useRouteId';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { space } from '@/theme';
import { deleteRecord, type Saved } from '@bahi/core/books';
import {
  type FullRecipe,
  recipeFormSchema,
  recipeFormValues,
  recipePartValues,
  saveRecipe,
} from '@bahi/core/stock';
import { dotted } from '@bahi/core/text';

import { useRecipe } from '../hooks/useRecipes';

import type { Item } from '@bahi/core/records';

function DeleteRecipe({ id, onAgreed }: { id: string; onAgreed: () => void }): ReactNode {
  const t = useText();
  const remove = useBooksAction(deleteRecord);

  async function askAndDelete(): Promise<void> {
    const agreed = await confirm({
      title: t('stock.recipes.deleteTitle'),
      message: t('stock.recipes.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!agreed) return;
    onAgreed();
    await remove(id);
    showToast(t('common.deleted'));
    goBack();
  }
  return <IconButton icon="trash-outline" label={t('common.delete')} onPress={askAndDelete} />;
}

function RecipeForm({ recipe }: { recipe: FullRecipe | null }): ReactNode {
  const t = useText();
  const save = useBooksAction(saveRecipe);
  const [picking, setPicking] = useState<'output' | 'material' | null>(null);
  const form = useForm({
    resolver: zodResolver(recipeFormSchema),
    defaultValues: recipeFormValues(recipe),
  });
  const { control } = form;
  const { errors } = useFormState({ control });
  const output = useWatch({ control, name: 'output' });
  const { fields: lines, append, remove } = useFieldArray({ control, name: 'lines' });
  const linesError = errors.lines?.message ? errors.lines : errors.lines?.root;

  function pickOutput(item: Saved<Item>): void {
    const part = { ...recipePartValues(item), qty: output.qty };
    form.setValue('output', part, { shouldDirty: true });
    form.clearErrors('output.itemId');
  }

  function addMaterial(item: Saved<Item>): void {
    if (!lines.some((line) => line.itemId === item.id)) append(recipePartValues(item));
  }

  return (
    <FormScreen
      title={t(recipe ? 'stock.recipes.edit' : 'stock.recipes.add')}
      form={form}
      onSave={(values) => save(values, recipe?.id)}
      actions={recipe && <DeleteRecipe id={recipe.id} onAgreed={() => form.reset()} />}
    >
      <PickerButton
        label={t('stock.recipes.output')}
        text={output.name}
        error={errorText(errors.output?.itemId)}
        onPress={() => setPicking('output')}
      />
      <QuantityField
        control={control}
        name="output.qty"
        label={t('stock.recipes.outputQty')}
        unit={output.unit}
      />
      <Section title={t('stock.recipes.materials')}>
        {lines.map((line, index) => (
          <QuantityField
            key={line.id}
            control={control}
            name={`lines.${index}.qty`}
            label={line.name}
            unit={line.unit}
            after={
              <Row style={{ marginRight: -space.md }}>
                <IconButton
                  icon="trash-outline"
                  label={dotted(t('common.remove'), line.name)}
                  onPress={() => remove(index)}
                />
              </Row>
            }
          />
        ))}
        {linesError && (
          <Text role="alert" variant="small" tone="bad">
            {errorText(linesError)}
          </Text>
        )}
        <Button
          variant="tinted"
          icon="add"
          label={t('stock.recipes.addMaterial')}
          onPress={() => setPicking('material')}
        />
      </Section>
      {picking && (
        <ItemPicker
          onPick={picking === 'output' ? pickOutput : addMaterial}
          onClose={() => setPicking(null)}
        />
      )}
    </FormScreen>
  );
}

export function RecipeFormScreen(): ReactNode {
  const id = useEditedId();
  return (
    <LoadedScreen query={useRecipe(id)}>{(recipe) => <RecipeForm recipe={recipe} />}</LoadedScreen>
  );
}
