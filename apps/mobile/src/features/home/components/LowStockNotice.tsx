import { router } from 'expo-router';

import { Notice } from '@/components';
import { useText } from '@/providers/text';

import { useLowStockCount } from '../hooks/useHome';

import type { ReactNode } from 'react';

export function LowStockNotice(): ReactNode {
  const t = useText();
  const count = useLowStockCount().data ?? 0;
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="cube-outline"
      message={t('home.lowStock', { count })}
      onPress={() => router.navigate('/items?filter=low')}
    />
  );
}
