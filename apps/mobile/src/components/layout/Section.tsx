import { StyleSheet } from 'react-native';

import { layout, space, TOUCH_SIZE } from '@/theme';

import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useIsOneColumn } from '../useIsNarrow';
import { Column, Row } from './Stacks';

import type { Action } from '../Button';
import type { ReactNode } from 'react';

interface SectionProps {
  title: string;
  /** A link at the end of the title, such as "See all". */
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  const isOneColumn = useIsOneColumn();
  return (
    <Column gap="none">
      <Row wrap={isOneColumn} justify="space-between" style={styles.head}>
        <Text role="heading" variant="strong" style={[layout.shrink, styles.title]}>
          {title}
        </Text>
        {action && (
          <Tappable
            onPress={action.onPress}
            style={[layout.centre, styles.link, !isOneColumn && styles.half]}
          >
            <Text variant="smallStrong" tone="brand" align="right">
              {action.label}
            </Text>
          </Tappable>
        )}
      </Row>
      <Column>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  head: { rowGap: 0 },
  title: { paddingVertical: space.sm },
  link: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  half: { maxWidth: '50%' },
});
