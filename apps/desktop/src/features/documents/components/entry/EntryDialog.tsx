import { FormDialog } from '@/components';
import { useText } from '@/providers/text';

import type { Editing } from '@bahi/core/documents';
import type { FocusEvent, PropsWithChildren, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

export interface BillDialogProps extends Editing {
  onClose: () => void;
}

interface EntryDialogProps<Values extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  size?: 'sm';
  form: UseFormReturn<Values, unknown, Output>;
  footer?: ReactNode;
  onDone: (entered: Output) => void;
  onClose: () => void;
}

function selectText({ target }: FocusEvent): void {
  if (target instanceof HTMLInputElement) target.select();
}

/** A form that changes the bill on screen and saves nothing. Typing replaces what a box holds. */
export function EntryDialog<Values extends FieldValues, Output>({
  onDone,
  children,
  ...dialog
}: EntryDialogProps<Values, Output>): ReactNode {
  const t = useText();
  return (
    <FormDialog
      {...dialog}
      saveLabel={t('common.done')}
      onSave={async (entered) => entered}
      onSaved={onDone}
    >
      <div style={{ display: 'contents' }} onFocus={selectText}>
        {children}
      </div>
    </FormDialog>
  );
}
