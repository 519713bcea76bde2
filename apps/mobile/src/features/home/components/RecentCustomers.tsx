import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, Section } from '@/components';
import { useText } from '@/providers/text';
import { space } from '@/theme';

import { useRecentCustomers } from '../hooks/useHome';

import type { ReactNode } from 'react';

export function RecentCustomers(): ReactNode {
  const t = useText();
  const customers = useRecentCustomers().data ?? [];
  if (customers.length === 0) return null;

  return (
    <Section title={t('home.recentCustomers')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.toEdges}
        contentContainerStyle={styles.chips}
      >
        {customers.map(({ id, name }) => (
          <Chip
            key={id}
            icon="person-outline"
            label={name}
            onPress={() => router.push(`/party/${id}`)}
          />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
