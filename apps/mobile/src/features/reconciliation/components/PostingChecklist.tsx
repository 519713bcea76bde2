import { StyleSheet } from 'react-native';

import { Column, Divider, EmptyState, Icon, LongList, Row, Tappable, Text } from '@/components';
import { useText } from '@/providers/text';
import { space, TOUCH_SIZE, useTheme } from '@/theme';
import { formatDay } from '@bahi/core/dates';
import { formatRupees, type Paise } from '@bahi/core/money';
import { entryHeading, entryRemarks } from '@bahi/core/parties';
import { dotted } from '@bahi/core/text';

import type { DayOfPostings, PostingChoice } from '@bahi/core/reconciliation';
import type { ReactElement, ReactNode } from 'react';

interface PostingChecklistProps {
  days: DayOfPostings[];
  ticked: ReadonlySet<string>;
  onToggle: (postings: PostingChoice[]) => void;
}

/** One posting, or the heading that ticks a whole day's. */
interface Tickable {
  key: string;
  title: string;
  hint?: string;
  amount: Paise;
  postings: PostingChoice[];
  isDay?: boolean;
}

export function PostingChecklist({ days, ticked, onToggle }: PostingChecklistProps): ReactNode {
  const t = useText();
  const { colors } = useTheme();

  const rows = days.flatMap(({ date, total, postings }): Tickable[] => [
    { key: date, title: formatDay(date), amount: total, postings, isDay: true },
    ...postings.map((posting) => ({
      key: posting.key,
      title: entryHeading(posting, t),
      hint: dotted(posting.name, ...entryRemarks(posting, t)),
      amount: posting.amount,
      postings: [posting],
    })),
  ]);

  function renderRow({ title, hint, amount, postings, isDay }: Tickable): ReactElement {
    const checked = postings.every((posting) => ticked.has(posting.key));
    const variant = isDay ? 'strong' : 'body';
    return (
      <Tappable role="checkbox" aria-checked={checked} onPress={() => onToggle(postings)}>
        <Row style={[styles.row, !isDay && { backgroundColor: colors.card }]}>
          <Icon
            name={checked ? 'checkbox' : 'square-outline'}
            tone={checked ? 'brand' : 'secondary'}
            size={24}
          />
          <Column gap="none" fill>
            <Text variant={variant}>{title}</Text>
            {!!hint && (
              <Text variant="small" tone="secondary" numberOfLines={1}>
                {hint}
              </Text>
            )}
          </Column>
          <Text variant={variant}>{formatRupees(amount)}</Text>
        </Row>
      </Tappable>
    );
  }

  return (
    <LongList
      data={rows}
      keyExtractor={(row) => row.key}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={Divider}
      keyboardDismissMode="on-drag"
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title={t('reconciliation.noEntries')}
          message={t('reconciliation.noEntriesHint')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
