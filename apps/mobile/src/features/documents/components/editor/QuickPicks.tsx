import { ScrollView, StyleSheet } from 'react-native';

import { Chip, type IconName } from '@/components';
import { space } from '@/theme';

import type { ReactNode } from 'react';

interface QuickPicksProps<Choice> {
  choices: readonly Choice[];
  icon?: IconName;
  onPick: (choice: Choice) => unknown;
}

/** The likeliest choices, one tap away, in a row that runs off the edge of the screen. */
export function QuickPicks<Choice extends { id: string; name: string }>({
  choices,
  icon,
  onPick,
}: QuickPicksProps<Choice>): ReactNode {
  if (choices.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {choices.map((choice) => (
        <Chip key={choice.id} icon={icon} label={choice.name} onPress={() => onPick(choice)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg, flexGrow: 0 },
  chips: { paddingHorizontal: space.lg, gap: space.sm },
});
