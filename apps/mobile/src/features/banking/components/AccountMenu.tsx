import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ActionSheet, IconButton, type MenuRowProps } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { type AccountRow, setAccountArchived } from '@bahi/core/banking';

export function AccountMenu({ account }: { account: AccountRow }): ReactNode {
  const t = useText();
  const setArchived = useBooksAction(setAccountArchived);
  const [open, setOpen] = useState(false);
  const { id, name, archived } = account;
  const actions: MenuRowProps[] = [
    {
      icon: 'create-outline',
      label: t('common.edit'),
      onPress: () => router.push(`/edit-account?id=${id}`),
    },
    {
      icon: 'archive-outline',
      label: t(archived ? 'common.unarchive' : 'common.archive'),
      onPress: () => setArchived(id, !archived),
    },
  ];

  return (
    <>
      <IconButton icon="ellipsis-vertical" label={t('common.more')} onPress={() => setOpen(true)} />
      {open && <ActionSheet title={name} actions={actions} onClose={() => setOpen(false)} />}
    </>
  );
}
