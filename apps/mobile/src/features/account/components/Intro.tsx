import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { Column, Text } from '@/components';
import { radius, space } from '@/theme';

import type { ReactNode } from 'react';

/** The app's mark over a heading, for the screens that come before the books. */
export function Intro({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap="xs" style={styles.intro}>
      <Image source={require('../../../../assets/icon.png')} style={styles.mark} />
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="secondary">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { paddingTop: space.xl, paddingBottom: space.sm },
  mark: { width: 64, height: 64, borderRadius: radius.card, marginBottom: space.md },
});
