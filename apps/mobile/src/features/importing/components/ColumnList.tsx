import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Menu, OptionSheet, Row, Tappable, Text, useIsOneColumn } from '@/components';
import { useText } from '@/providers/text';
import { layout, space, TOUCH_SIZE } from '@/theme';
import {
  type Columns,
  FIELD_LABELS,
  fieldAt,
  listColumns,
  type Table,
  type TableColumn,
} from '@bahi/core/importing';

interface ColumnListProps<Field extends keyof typeof FIELD_LABELS> {
  table: Table;
  fields: readonly Field[];
  columns: Columns<Field>;
  onChange: (column: number, field: Field | null) => void;
}

/** Each of a file's columns beside what it is taken for, which a tap corrects. */
export function ColumnList<Field extends keyof typeof FIELD_LABELS>({
  table,
  fields,
  columns,
  onChange,
}: ColumnListProps<Field>): ReactNode {
  const t = useText();
  const isOneColumn = useIsOneColumn();
  const [open, setOpen] = useState<TableColumn | null>(null);

  function labelOf(field: Field | null): string {
    return t(field ? FIELD_LABELS[field] : 'importing.notUsed');
  }

  return (
    <>
      <Menu title={t('importing.columns')}>
        {listColumns(table).map((each) => {
          const field = fieldAt(columns, each.column);
          return (
            <Tappable key={each.column} onPress={() => setOpen(each)}>
              <Row gap="sm" wrap={isOneColumn} style={styles.row}>
                <Column gap="none" style={isOneColumn ? styles.wholeLine : layout.fill}>
                  <Text numberOfLines={2}>{each.name}</Text>
                  {!!each.example && (
                    <Text variant="small" tone="secondary" numberOfLines={1}>
                      {each.example}
                    </Text>
                  )}
                </Column>
                <Text
                  variant={field ? 'smallStrong' : 'small'}
                  tone={field ? 'brand' : 'secondary'}
                  align="right"
                  style={!isOneColumn && styles.field}
                >
                  {labelOf(field)}
                </Text>
                <Icon name="chevron-down" size={16} />
              </Row>
            </Tappable>
          );
        })}
      </Menu>
      {open && (
        <OptionSheet
          title={open.name}
          options={[null, ...fields].map((value) => ({ value, label: labelOf(value) }))}
          value={fieldAt(columns, open.column)}
          onChange={(field) => onChange(open.column, field)}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, paddingHorizontal: space.lg, paddingVertical: space.sm },
  wholeLine: { width: '100%' },
  field: { maxWidth: '52%' },
});
