import { Divider, Group } from '@mantine/core';

import { Button, Card, confirm, Notice } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { i18n, useText } from '@/providers/text';
import { stockLabel } from '@bahi/core/items';
import { type Choice, type Concern, settleConcern } from '@bahi/core/sync';
import { describeCode, discardChangeQuestion } from '@bahi/i18n';

import { RecordTable } from './RecordTable';

import type { ReactNode } from 'react';

export function ConcernCard({ concern }: { concern: Concern }): ReactNode {
  const t = useText();
  const settle = useBooksAction(settleConcern);
  const { kind, subject, others, reason, excess, choices } = concern;

  async function choose(choice: Choice): Promise<void> {
    if (choice === 'discard' && !(await confirm(discardChangeQuestion(t)))) return;
    await settle(concern, choice);
  }

  return (
    <Card title={t(`sync.concerns.${kind}`)}>
      {reason && <Notice tone="warning" message={describeCode(i18n, reason)} />}
      {excess?.map(({ name, qty, unit }, index) => (
        <Notice
          key={index}
          tone="warning"
          message={t('backup.excess', { name, qty: stockLabel(t, { unit }, qty) })}
        />
      ))}
      <RecordTable
        title={t('backup.needsAttention')}
        records={[subject]}
        inBooks={others.every((other) => other.id !== subject.id)}
      />
      <Group gap="xs" justify="flex-end">
        {choices.map((choice) => (
          <Button
            key={choice}
            variant="light"
            tone={choice === 'discard' ? 'bad' : 'brand'}
            label={t(`sync.choices.${choice}`)}
            onClick={() => choose(choice)}
          />
        ))}
      </Group>
      {others.length > 0 && <Divider my="xs" />}
      <RecordTable title={t('backup.inTheBooks')} records={others} />
    </Card>
  );
}
