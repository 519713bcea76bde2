import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { usePress } from './usePress';

import type { ReactNode } from 'react';

interface TappableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** May be async: see `usePress`. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((working: boolean) => ReactNode);
}

/** The base of everything that can be tapped. */
export function Tappable({ onPress, style, children, ...props }: TappableProps): ReactNode {
  const { press, working } = usePress(onPress);
  return (
    <Pressable
      role="button"
      aria-busy={working}
      onPress={() => void press()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    >
      {typeof children === 'function' ? children(working) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
