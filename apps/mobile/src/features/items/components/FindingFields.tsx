import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IconButton, OptionSheet, TextField } from '@/components';
import { ScanCodeSheet } from '@/features/item-picker/components/ScanCodeSheet';
import { useText } from '@/providers/text';
import { space } from '@/theme';

import type { ItemEntry, ItemFormValues } from '@bahi/core/items';
import type { UseFormReturn } from 'react-hook-form';

interface FindingFieldsProps {
  form: UseFormReturn<ItemFormValues, unknown, ItemEntry>;
  /** Those in use, offered so that one is not spelt two ways. */
  categories: string[];
}

const AT_BOX_END = { marginRight: -space.md };

/** What an item is found by, besides its name. */
export function FindingFields({ form, categories }: FindingFieldsProps): ReactNode {
  const t = useText();
  const [sheet, setSheet] = useState<'barcode' | 'category' | null>(null);
  const close = (): void => setSheet(null);

  const scan = (
    <View style={AT_BOX_END}>
      <IconButton
        icon="barcode-outline"
        label={t('items.scan')}
        onPress={() => setSheet('barcode')}
      />
    </View>
  );
  const choose = categories.length > 0 && (
    <View style={AT_BOX_END}>
      <IconButton
        icon="chevron-down"
        label={t('common.choose')}
        onPress={() => setSheet('category')}
      />
    </View>
  );

  return (
    <>
      <TextField
        control={form.control}
        name="barcode"
        kind="code"
        label={t('items.fields.barcode')}
        after={scan}
      />
      <TextField
        control={form.control}
        name="category"
        kind="name"
        label={t('items.fields.category')}
        after={choose}
      />
      {sheet === 'barcode' && (
        <ScanCodeSheet
          onCode={(code) => form.setValue('barcode', code, { shouldDirty: true })}
          onClose={close}
        />
      )}
      {sheet === 'category' && (
        <OptionSheet
          title={t('items.fields.category')}
          options={categories.map((category) => ({ value: category, label: category }))}
          value={form.getValues('category')}
          onChange={(category) => form.setValue('category', category, { shouldDirty: true })}
          onClose={close}
        />
      )}
    </>
  );
}
