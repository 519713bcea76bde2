import { Box, Group, type ModalProps, Stack } from '@mantine/core';
import {
  type PropsWithChildren,
  type ReactNode,
  type SyntheticEvent,
  useEffect,
  useEffectEvent,
} from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { NavigationType, useBlocker } from 'react-router';

import { useText } from '@/providers/text';

import { Button } from '../Button';
import { confirmLeaving, useCloseGuard } from './leaving';
import { FormFailure, showRefusal } from './refusal';
import { showToast } from '../feedback/toast';
import { Dialog } from '../layout/Dialog';
import { usePress } from '../usePress';

/** A column of fields in which Enter submits. */
export function Form({
  onSubmit,
  children,
}: PropsWithChildren<{ onSubmit: () => unknown }>): ReactNode {
  function submit(event: SyntheticEvent): void {
    event.preventDefault();
    // React would pass it on to a form that opened this one.
    event.stopPropagation();
    onSubmit();
  }

  return (
    <form noValidate autoComplete="off" onSubmit={submit}>
      <Stack gap="sm">{children}</Stack>
    </form>
  );
}

/** Takes the browser's Back, which would drop the dialog with its page, as a wish to close it. */
function BackGuard({ onBack }: { onBack: () => unknown }): null {
  const { reset } = useBlocker(({ historyAction }) => historyAction === NavigationType.Pop);
  const back = useEffectEvent(onBack);

  useEffect(() => {
    if (!reset) return;
    reset();
    back();
  }, [reset]);
  return null;
}

interface FormDialogProps<Values extends FieldValues, Output, Result> extends PropsWithChildren {
  title: string;
  size?: ModalProps['size'];
  form: UseFormReturn<Values, unknown, Output>;
  /** A last question, such as a warning. False keeps the form open. */
  beforeSave?: (values: Output) => Promise<boolean>;
  onSave: (values: Output) => Promise<Result>;
  /** Runs once the form has closed. Unless given, a toast confirms the save. */
  onSaved?: (result: Result) => unknown;
  onClose: () => void;
  saveLabel?: string;
  /** Stands to the left of the buttons, such as a total or Delete. */
  footer?: ReactNode;
}

/** Enter saves. Escape closes, and asks first if anything was typed. */
export function FormDialog<Values extends FieldValues, Output, Result>({
  title,
  size = 'lg',
  form,
  beforeSave,
  onSave,
  onSaved,
  onClose,
  saveLabel,
  footer,
  children,
}: FormDialogProps<Values, Output, Result>): ReactNode {
  const t = useText();
  const { isDirty } = useFormState({ control: form.control });
  useCloseGuard(isDirty);

  async function finish(result: Result): Promise<void> {
    onClose();
    if (onSaved) await onSaved(result);
    else showToast(t('common.saved'));
  }

  async function save(values: Output): Promise<void> {
    if (beforeSave && !(await beforeSave(values))) return;
    await onSave(values).then(finish, (error) => showRefusal(form, error));
  }

  async function leave(): Promise<void> {
    if (!isDirty || (await confirmLeaving(t))) onClose();
  }

  const { press, busy } = usePress(form.handleSubmit(save));

  return (
    <Dialog title={title} size={size} closeOnClickOutside={false} onClose={leave}>
      {isDirty && <BackGuard onBack={leave} />}
      <Form onSubmit={press}>
        {children}
        <Stack
          gap="sm"
          pos="sticky"
          bottom={0}
          py="md"
          mb={-24}
          bg="var(--card)"
          style={{ zIndex: 3, borderTop: '1px solid var(--divider)' }}
        >
          <FormFailure control={form.control} />
          <Group gap="xs">
            <Box flex={1}>{footer}</Box>
            <Button variant="default" label={t('common.cancel')} onClick={() => void leave()} />
            <Button type="submit" miw={96} label={saveLabel ?? t('common.save')} loading={busy} />
          </Group>
        </Stack>
      </Form>
    </Dialog>
  );
}
