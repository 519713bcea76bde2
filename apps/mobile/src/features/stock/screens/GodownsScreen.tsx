import { type ReactNode, useState } from 'react';

import { Button, Loaded, Screen, Text } from '@/components';
import { useText } from '@/providers/text';

import { GodownCard } from '../components/GodownCard';
import { GodownNameSheet } from '../components/GodownNameSheet';
import { useGodowns } from '../hooks/useStock';

export function GodownsScreen(): ReactNode {
  const t = useText();
  const godowns = useGodowns();
  const [adding, setAdding] = useState(false);

  return (
    <Screen
      title={t('stock.godowns.title')}
      footer={<Button icon="add" label={t('stock.godowns.add')} onPress={() => setAdding(true)} />}
    >
      <Loaded query={godowns}>
        {(rows) => rows.map((godown) => <GodownCard key={godown.id} godown={godown} />)}
      </Loaded>
      <Text variant="small" tone="secondary">
        {t('stock.godowns.howToMove')}
      </Text>
      {adding && <GodownNameSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
