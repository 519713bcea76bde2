import { StyleSheet } from 'react-native';

import { goBack } from '@/navigation/go-back';
import { useText } from '@/providers/text';
import { space } from '@/theme';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useIsNarrow } from '../useIsNarrow';
import { Column, Row } from './Stacks';

import type { ReactNode } from 'react';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A page goes back, a form closes, and a tab has no way out. */
  exit?: 'back' | 'close' | 'none';
  /** Icon buttons at the end. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, exit = 'back', actions }: HeaderProps): ReactNode {
  const t = useText();
  const isNarrow = useIsNarrow();
  const isCrowded = !!actions && (!!subtitle || (isNarrow && exit !== 'none'));
  return (
    <Row gap="xs" style={[styles.header, { paddingLeft: exit === 'none' ? space.lg : space.xs }]}>
      {exit === 'back' && (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />
      )}
      {exit === 'close' && <IconButton icon="close" label={t('common.close')} onPress={goBack} />}
      <Column gap="none" fill>
        <Text role="heading" variant={isCrowded ? 'strong' : 'title'} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" tone="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingRight: space.lg, paddingVertical: space.xs },
});
