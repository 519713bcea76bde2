import { StyleSheet } from 'react-native';

import { layout, space, TOUCH_SIZE } from '@/theme';

import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Column, Row } from './Stacks';

import type { Action } from '../Button';
import type { ReactNode } from 'react';

interface SectionProps {
  title: string;
  /** A link at the end of the title, such as "See all". */
  action?: Action;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="none">
      <Row>
        <Text role="heading" variant="strong" style={[layout.fill, styles.title]}>
          {title}
        </Text>
        {action && (
          <Tappable onPress={action.onPress} style={[layout.centre, styles.link]}>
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
  title: { paddingVertical: space.sm },
  link: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, maxWidth: '50%' },
});
