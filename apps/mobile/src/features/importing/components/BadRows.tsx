import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Divider, LongList, Menu, Section, Sheet, Text } from '@/components';
import { i18n, useText } from '@/providers/text';
import { space } from '@/theme';
import { describeCode } from '@bahi/i18n';

import type { BadRow } from '@bahi/core/importing';

const SHOWN_AT_ONCE = 3;

function Fault({ row, text, reason, details }: BadRow): ReactNode {
  const t = useText();
  return (
    <Column gap="none" style={styles.fault}>
      <Text variant="label" tone="secondary">
        {t('importing.row', { row })}
      </Text>
      <Text variant="smallStrong" numberOfLines={2}>
        {text}
      </Text>
      <Text variant="small" tone="bad">
        {describeCode(i18n, reason, details)}
      </Text>
    </Column>
  );
}

export function BadRows({ rows }: { rows: BadRow[] }): ReactNode {
  const t = useText();
  const [showAll, setShowAll] = useState(false);
  if (rows.length === 0) return null;

  const title = t('importing.badRows', { count: rows.length });
  const seeAll = { label: t('common.seeAll'), onPress: () => setShowAll(true) };
  return (
    <Section title={title} action={rows.length > SHOWN_AT_ONCE ? seeAll : undefined}>
      <Menu>
        {rows.slice(0, SHOWN_AT_ONCE).map((row, index) => (
          <Fault key={index} {...row} />
        ))}
      </Menu>
      {showAll && (
        <Sheet title={title} scroll={false} onClose={() => setShowAll(false)}>
          <LongList
            data={rows}
            renderItem={({ item }) => <Fault {...item} />}
            ItemSeparatorComponent={Divider}
          />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  fault: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
