import { View } from 'react-native';

import { space } from '@/theme';

import { Sheet } from './Sheet';
import { MenuRow, type MenuRowProps } from '../layout/Menu';

import type { ReactNode } from 'react';

interface ActionSheetProps {
  title: string;
  actions: MenuRowProps[];
  onClose: () => void;
}

/** A "more" menu. It closes itself when an action is chosen. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  function choose(action: MenuRowProps): unknown {
    onClose();
    return action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={{ marginHorizontal: -space.lg }}>
        {actions.map((action) => (
          <MenuRow key={action.label} trailing={null} {...action} onPress={() => choose(action)} />
        ))}
      </View>
    </Sheet>
  );
}
