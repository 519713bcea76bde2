import { FormScreen, IconButton } from '@/components';
import { useText } from '@/providers/text';

import { useDeleteEntry } from '../hooks/useDeleteEntry';

import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

interface EntryFormProps<Values extends FieldValues, Output> {
  /** Absent for a new entry. */
  id?: string;
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => Promise<unknown>;
  summary?: ReactNode;
  children: ReactNode;
}

/** The form of an entry in the books, which can also delete it once it exists. */
export function EntryForm<Values extends FieldValues, Output>({
  id,
  ...screen
}: EntryFormProps<Values, Output>): ReactNode {
  const t = useText();
  // Changes to a deleted entry are nothing to ask about on the way out.
  const remove = useDeleteEntry(() => screen.form.reset());
  const deleteButton = id && (
    <IconButton icon="trash-outline" label={t('common.delete')} onPress={() => remove(id)} />
  );
  return <FormScreen actions={deleteButton} {...screen} />;
}
