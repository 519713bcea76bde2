import { useText } from '@/providers/text';

import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { TextBox, type TextBoxProps } from './TextBox';

import type { ReactNode } from 'react';

interface SearchBoxProps extends TextBoxProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox(props: SearchBoxProps): ReactNode {
  const t = useText();
  const clear = (
    <Tappable aria-label={t('common.clear')} hitSlop={14} onPress={() => props.onChangeText('')}>
      <Icon name="close-circle" />
    </Tappable>
  );
  return (
    <TextBox
      aria-label={props.placeholder}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      before={<Icon name="search" />}
      after={props.value !== '' && clear}
      {...props}
    />
  );
}
