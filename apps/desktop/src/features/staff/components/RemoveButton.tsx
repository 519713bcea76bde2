import { Button, confirm } from '@/components';
import { useText } from '@/providers/text';

import { useOfficeChange } from '../hooks/useOffice';

import type { Office } from '@bahi/core/sync';
import type { ReactNode } from 'react';

interface RemoveButtonProps {
  name: string;
  remove: (office: Office) => Promise<void>;
}

export function RemoveButton({ name, remove }: RemoveButtonProps): ReactNode {
  const t = useText();
  const change = useOfficeChange();

  async function askAndRemove(): Promise<void> {
    const agreed = await confirm({
      title: t('staff.removeTitle', { name }),
      message: t('staff.removeHint'),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (agreed) await change(remove);
  }

  return (
    <Button
      variant="subtle"
      size="compact-sm"
      tone="bad"
      label={t('common.remove')}
      onClick={askAndRemove}
    />
  );
}
