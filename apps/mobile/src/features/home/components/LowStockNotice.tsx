import { router } from 'expo-router';

import { Notice } from '@/components';
import { useText } from '@/providers/text';

import { useLowStockCount } from '../hooks/useHome';

import type { ReactNode } from 'react';

export function LowStockNotice(): ReactNode {
  const t = useText();
  const count = useLowStockCount().data;
  if (count === undefined) return null;
  if (count === 0) {
    return <Notice tone="neutral" icon="cube-outline" message={t('home.noLowStock')} />;
  }

  return (
    <Notice
      tone="warning"
      icon="cube-outline"
      message={t('home.lowStock', { count })}
      onPress={() => router.navigate('/items?filter=low')}
    />
  );
}
