import { Divider, LongList, Text } from '@/components';
import { useText } from '@/providers/text';
import { layout, space } from '@/theme';
import { formatPercent } from '@bahi/core/money';
import { unitLabel } from '@bahi/i18n';

import { TickRow } from './TickRow';

import type { OfferedGroup, OfferedItem } from '@bahi/core/catalogues';
import type { Translate } from '@bahi/i18n';
import type { ReactNode } from 'react';

interface CatalogueListProps {
  groups: OfferedGroup[];
  ticked: ReadonlySet<string>;
  onChange: (ticked: ReadonlySet<string>) => void;
}

interface Entry {
  key: string;
  label: string;
  hint?: string;
  heading?: boolean;
  /** The items that it ticks. */
  ids: string[];
}

function idsToAdd(items: OfferedItem[]): string[] {
  return items.filter((offered) => !offered.added).map((offered) => offered.id);
}

function itemEntry(offered: OfferedItem, t: Translate): Entry {
  const { name, unit, hsn = '', gstRate, apparel } = offered.item;
  const rate = apparel ? t('items.byPrice') : formatPercent(gstRate);
  const hint = t('catalogues.details', { unit: unitLabel(t, unit), hsn, rate });
  return { key: offered.id, label: name, hint, ids: idsToAdd([offered]) };
}

function entriesOf(groups: OfferedGroup[], t: Translate): Entry[] {
  const everything = idsToAdd(groups.flatMap((group) => group.items));
  return [
    { key: 'all', label: t('catalogues.tickAll'), heading: true, ids: everything },
    ...groups.flatMap(({ name, items }) => [
      { key: name, label: name, heading: true, ids: idsToAdd(items) },
      ...items.map((offered) => itemEntry(offered, t)),
    ]),
  ];
}

export function CatalogueList({ groups, ticked, onChange }: CatalogueListProps): ReactNode {
  const t = useText();
  const areTicked = (ids: string[]): boolean => ids.every((id) => ticked.has(id));

  function toggle(ids: string[]): void {
    const others = [...ticked].filter((id) => !ids.includes(id));
    onChange(new Set(areTicked(ids) ? others : [...others, ...ids]));
  }

  return (
    <LongList
      data={entriesOf(groups, t)}
      keyExtractor={(entry) => entry.key}
      ListHeaderComponent={
        <Text variant="small" tone="secondary" style={{ paddingTop: space.sm }}>
          {t('catalogues.intro')}
        </Text>
      }
      ItemSeparatorComponent={Divider}
      contentContainerStyle={layout.gutter}
      renderItem={({ item: { label, hint, heading, ids } }) => (
        <TickRow
          label={label}
          hint={hint}
          heading={heading}
          ticked={areTicked(ids)}
          added={ids.length === 0}
          onPress={() => toggle(ids)}
        />
      )}
    />
  );
}
