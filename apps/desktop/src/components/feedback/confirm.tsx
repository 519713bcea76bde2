import { Group, Text } from '@mantine/core';
import { create } from 'zustand';

import { useText } from '@/providers/text';

import { Button } from '../Button';
import { Dialog } from '../layout/Dialog';

import type { Question } from '@bahi/core/text';
import type { ReactNode } from 'react';

const useAsked = create<{ asked?: Question & { resolve: (agreed: boolean) => void } }>(() => ({}));

function answer(agreed: boolean): void {
  useAsked.getState().asked?.resolve(agreed);
  useAsked.setState({ asked: undefined });
}

/** Asks in a dialog, and resolves to whether the person agreed. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useAsked.setState({ asked: { ...question, resolve } }));
}

/** Where `confirm` draws its dialog. */
export function Questions(): ReactNode {
  const t = useText();
  const { asked } = useAsked();
  if (!asked) return null;

  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), danger } = asked;
  return (
    <Dialog title={title} zIndex={350} centered onClose={() => answer(false)}>
      <Text size="sm" c="dimmed" style={{ whiteSpace: 'pre-line' }}>
        {message}
      </Text>
      <Group justify="flex-end" gap="xs" mt="lg">
        <Button
          variant="default"
          label={cancelLabel}
          data-autofocus={danger || undefined}
          onClick={() => answer(false)}
        />
        <Button
          tone={danger ? 'bad' : 'brand'}
          label={confirmLabel}
          data-autofocus
          onClick={() => answer(true)}
        />
      </Group>
    </Dialog>
  );
}
