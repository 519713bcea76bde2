import { type ReactNode, useState } from 'react';

import { ActionSheet, Icon, IconTile, ListCard, type MenuRowProps, Pill, Row } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import {
  archiveGodown,
  type ListedGodown,
  makeDefaultGodown,
  restoreGodown,
} from '@bahi/core/stock';

import { GodownNameSheet } from './GodownNameSheet';

function useGodownActions({ id, isDefault, archived }: ListedGodown): MenuRowProps[] {
  const t = useText();
  const makeDefault = useBooksAction(makeDefaultGodown);
  const archive = useBooksAction(archiveGodown);
  const restore = useBooksAction(restoreGodown);

  if (archived) {
    return [
      { icon: 'arrow-undo-outline', label: t('common.unarchive'), onPress: () => restore(id) },
    ];
  }
  if (isDefault) return [];
  return [
    { icon: 'star-outline', label: t('stock.godowns.makeDefault'), onPress: () => makeDefault(id) },
    { icon: 'archive-outline', label: t('common.archive'), onPress: () => archive(id) },
  ];
}

function Standing({ godown }: { godown: ListedGodown }): ReactNode {
  const t = useText();
  if (godown.archived) return <Pill tone="neutral" label={t('common.archived')} />;
  if (godown.isDefault) return <Pill tone="brand" label={t('stock.godowns.default')} />;
  return null;
}

export function GodownCard({ godown }: { godown: ListedGodown }): ReactNode {
  const t = useText();
  const [sheet, setSheet] = useState<'actions' | 'name' | null>(null);
  const actions: MenuRowProps[] = [
    { icon: 'create-outline', label: t('stock.godowns.rename'), onPress: () => setSheet('name') },
    ...useGodownActions(godown),
  ];
  const close = (): void => setSheet(null);

  return (
    <>
      <ListCard
        leading={<IconTile icon="business-outline" tone={godown.archived ? 'neutral' : 'brand'} />}
        title={godown.name}
        subtitle={t('stock.godowns.items', { count: godown.items })}
        trailing={
          <Row gap="xs">
            <Standing godown={godown} />
            <Icon name="ellipsis-vertical" />
          </Row>
        }
        onPress={() => setSheet('actions')}
      />
      {sheet === 'actions' && <ActionSheet title={godown.name} actions={actions} onClose={close} />}
      {sheet === 'name' && <GodownNameSheet godown={godown} onClose={close} />}
    </>
  );
}
