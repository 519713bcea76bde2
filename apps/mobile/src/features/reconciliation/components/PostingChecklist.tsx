import { CheckRow, Column, Divider, EmptyState, LongList, Text } from '@/components';
import { TitleAndAmount } from '@/features/banking/components/TitleAndAmount';
import { useText } from '@/providers/text';
import { layout, useTheme } from '@/theme';
import { formatDay } from '@bahi/core/dates';
import { entryRemarks } from '@bahi/core/parties';
import { dotted } from '@bahi/core/text';

import type { Paise } from '@bahi/core/money';
import type { DayOfPostings, PostingChoice } from '@bahi/core/reconciliation';
import type { ReactElement, ReactNode } from 'react';

interface PostingChecklistProps {
  /** Scrolls away with the rows. */
  header: ReactElement;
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

export function PostingChecklist({
  header,
  days,
  ticked,
  onToggle,
}: PostingChecklistProps): ReactNode {
  const t = useText();
  const { colors } = useTheme();

  const rows = days.flatMap(({ date, total, postings }): Tickable[] => [
    { key: date, title: formatDay(date), amount: total, postings, isDay: true },
    ...postings.map((posting) => ({
      key: posting.key,
      title: t(posting.title),
      hint: dotted(posting.number, posting.name, ...entryRemarks(posting, t)),
      amount: posting.amount,
      postings: [posting],
    })),
  ]);

  function renderRow({ title, hint, amount, postings, isDay }: Tickable): ReactElement {
    const checked = postings.every((posting) => ticked.has(posting.key));
    return (
      <CheckRow
        checked={checked}
        onPress={() => onToggle(postings)}
        style={[layout.gutter, !isDay && { backgroundColor: colors.card }]}
      >
        <Column gap="none" fill>
          <TitleAndAmount title={title} amount={amount} variant={isDay ? 'strong' : 'body'} />
          {!!hint && (
            <Text variant="small" tone="secondary" numberOfLines={2}>
              {hint}
            </Text>
          )}
        </Column>
      </CheckRow>
    );
  }

  return (
    <LongList
      data={rows}
      keyExtractor={(row) => row.key}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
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
