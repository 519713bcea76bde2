import { confirm, Menu, MenuRow, Notice } from '@/components';
import { goBack } from '@/navigation/go-back';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { deleteRecord } from '@bahi/core/books';
import { pauseRecurring, type Recurring, resumeRecurring } from '@bahi/core/recurring';

import type { ReactNode } from 'react';

export function PauseAndStop({ schedule }: Pick<Recurring, 'schedule'>): ReactNode {
  const t = useText();
  const pause = useBooksAction(pauseRecurring);
  const resume = useBooksAction(resumeRecurring);
  const remove = useBooksAction(deleteRecord);

  async function stop(): Promise<void> {
    const agreed = await confirm({
      title: t('recurring.stop'),
      message: t('recurring.stopMessage'),
      confirmLabel: t('recurring.stop'),
      danger: true,
    });
    if (!agreed) return;
    await remove(schedule.id);
    goBack();
  }

  return (
    <>
      {!schedule.active && <Notice tone="warning" message={t('recurring.pausedHint')} />}
      <Menu>
        <MenuRow
          icon={schedule.active ? 'pause' : 'play'}
          label={t(schedule.active ? 'recurring.pause' : 'recurring.resume')}
          trailing={null}
          onPress={() => (schedule.active ? pause(schedule.id) : resume(schedule.id))}
        />
        <MenuRow
          icon="trash-outline"
          tone="bad"
          label={t('recurring.stop')}
          trailing={null}
          onPress={stop}
        />
      </Menu>
    </>
  );
}
