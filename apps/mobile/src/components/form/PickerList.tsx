import { StyleSheet } from 'react-native';

import { useText } from '@/providers/text';
import { layout, space, TOUCH_SIZE } from '@/theme';

import { type Action, Button } from '../Button';
import { Icon } from '../Icon';
import { Divider } from '../layout/Divider';
import { LongList } from '../layout/LongList';
import { Column, Row } from '../layout/Stacks';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { SearchBox } from './SearchBox';

import type { ReactElement, ReactNode } from 'react';

interface PickerRowProps {
  label: string;
  hint?: string;
  /** A figure at the end, such as a price. */
  value?: string;
  selected?: boolean;
  onPress: () => unknown;
}

export function PickerRow({ label, hint, value, selected, onPress }: PickerRowProps): ReactNode {
  return (
    <Tappable aria-selected={selected} onPress={onPress}>
      <Row style={styles.row}>
        <Column gap="none" fill>
          <Text variant={selected ? 'strong' : 'body'} tone={selected ? 'brand' : 'text'}>
            {label}
          </Text>
          {!!hint && (
            <Text variant="small" tone="secondary">
              {hint}
            </Text>
          )}
        </Column>
        {!!value && <Text variant="strong">{value}</Text>}
        {selected && <Icon name="checkmark" tone="brand" />}
      </Row>
    </Tappable>
  );
}

interface PickerListProps<Entry> {
  search: string;
  onSearch: (search: string) => void;
  rows: readonly Entry[];
  keyOf: (row: Entry) => string;
  renderRow: (row: Entry) => ReactElement;
  onEndReached?: () => void;
  addNew?: Action;
}

/** The inside of a searchable picker. It goes in a `Sheet` with `scroll={false}`. */
export function PickerList<Entry>({
  search,
  onSearch,
  rows,
  keyOf,
  renderRow,
  onEndReached,
  addNew,
}: PickerListProps<Entry>): ReactNode {
  const t = useText();
  const noMatch = (
    <Text tone="secondary" align="center" style={styles.row}>
      {t('common.noMatch')}
    </Text>
  );
  return (
    <Column gap="sm" fill>
      <Column gap="sm" style={layout.gutter}>
        <SearchBox placeholder={t('common.search')} value={search} onChangeText={onSearch} />
        {addNew && <Button variant="tinted" icon="add" {...addNew} />}
      </Column>
      <LongList
        data={rows}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderRow(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={search ? noMatch : null}
        contentContainerStyle={layout.gutter}
        onEndReached={onEndReached}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE + space.xs, paddingVertical: space.sm },
});
