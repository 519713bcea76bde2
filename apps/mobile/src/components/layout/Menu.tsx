import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space, type Tone } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useIsOneColumn } from '../useIsNarrow';
import { Card } from './Card';
import { Divider } from './Divider';
import { Section } from './Section';
import { Column, Row } from './Stacks';

/** A card of rows, as in Settings. */
export function Menu({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const card = (
    <Card style={styles.menu}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
  return title ? <Section title={title}>{card}</Section> : card;
}

export interface MenuRowProps {
  icon: IconName;
  label: string;
  hint?: string;
  tone?: Tone;
  onPress: () => unknown;
  /** A chevron unless given. */
  trailing?: ReactNode;
}

export function MenuRow({
  icon,
  label,
  hint,
  tone,
  onPress,
  trailing = <Icon name="chevron-forward" />,
}: MenuRowProps): ReactNode {
  const isOneColumn = useIsOneColumn();
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <Row>
        {!isOneColumn && <IconTile icon={icon} tone={tone} />}
        <Column gap="none" fill>
          <Text tone={tone === 'bad' ? 'bad' : 'text'}>{label}</Text>
          {!!hint && (
            <Text variant="small" tone="secondary">
              {hint}
            </Text>
          )}
        </Column>
        {trailing}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  menu: { padding: 0, gap: 0 },
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
