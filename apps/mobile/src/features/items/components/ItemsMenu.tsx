import { router } from 'expo-router';

import { ActionSheet, type IconName } from '@/components';
import { useGodowns } from '@/features/stock/hooks/useStock';
import { useText } from '@/providers/text';

import type { TextKey } from '@bahi/i18n';
import type { ReactNode } from 'react';

export function ItemsMenu({ onClose }: { onClose: () => void }): ReactNode {
  const t = useText();
  const godowns = useGodowns().data ?? [];
  const godownsLabel = godowns.length > 1 ? 'stock.godowns.title' : 'stock.godowns.addSecond';

  const links: [IconName, TextKey, string][] = [
    ['albums-outline', 'items.addCatalogue', '/catalogue'],
    ['pricetags-outline', 'items.printLabels', '/labels'],
    ['swap-vertical-outline', 'items.importExport', '/import?what=items'],
    ['construct-outline', 'stock.entries.manufacture', '/manufacture'],
    ['business-outline', godownsLabel, '/godowns'],
  ];
  const actions = links.map(([icon, label, link]) => ({
    icon,
    label: t(label),
    onPress: () => router.push(link),
  }));
  return <ActionSheet title={t('common.tabs.items')} actions={actions} onClose={onClose} />;
}
