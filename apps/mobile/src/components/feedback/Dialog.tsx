import { type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { useText } from '@/providers/text';
import { layout, space, useTheme } from '@/theme';

import { Button } from '../Button';
import { Card } from '../layout/Card';
import { Column } from '../layout/Stacks';
import { BAR_TEXT_SCALE, Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { useBackButton } from '../useBackButton';

import type { Question } from '@bahi/core/text';

type OpenQuestion = Question & { resolve: (agreed: boolean) => void };

const useDialog = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

function answer(agreed: boolean): void {
  useDialog.getState().question?.resolve(agreed);
  useDialog.setState({ question: null });
}

/** Asks in a dialog, and resolves to whether the person agreed. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  Keyboard.dismiss();
  return new Promise((resolve) => useDialog.setState({ question: { ...question, resolve } }));
}

function Dialog({ title, message, confirmLabel, cancelLabel, danger }: Question): ReactNode {
  const t = useText();
  const { colors } = useTheme();
  useBackButton(() => answer(false));
  useAnnouncement(`${title}\n${message}`);

  return (
    <View
      role="alertdialog"
      style={[StyleSheet.absoluteFill, layout.centre, { backgroundColor: colors.scrim }]}
    >
      <Card style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.words}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {title}
          </Text>
          <Text tone="secondary">{message}</Text>
        </ScrollView>
        <Column gap="xs">
          <Button
            label={confirmLabel}
            tone={danger ? 'bad' : 'brand'}
            onPress={() => answer(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="plain"
            onPress={() => answer(false)}
          />
        </Column>
      </Card>
    </View>
  );
}

export function useIsDialogOpen(): boolean {
  return useDialog((state) => state.question !== null);
}

/** Where `confirm` draws its dialog. What lies under it must be hidden from screen readers. */
export function Dialogs(): ReactNode {
  const question = useDialog((state) => state.question);
  useEffect(() => () => answer(false), []);
  return question && <Dialog {...question} />;
}

const styles = StyleSheet.create({
  words: { gap: space.md },
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '80%',
    padding: space.xl,
    paddingBottom: space.md,
  },
});
