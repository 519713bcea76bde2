import { useText } from '@/providers/text';

import { Doorway } from '../components/Doorway';

import type { ReactNode } from 'react';

export function OtherWindowScreen(): ReactNode {
  const t = useText();
  return (
    <Doorway title={t('desktop.otherWindow.title')} message={t('desktop.otherWindow.message')} />
  );
}
