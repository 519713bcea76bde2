import { Button, Card, confirm, Notice, Text } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { i18n, useText } from '@/providers/text';
import { stockLabel } from '@bahi/core/items';
import { type Choice, type Concern, settleConcern } from '@bahi/core/sync';
import { describeCode, discardChangeQuestion } from '@bahi/i18n';

import { RecordCard } from './RecordCard';

import type { ReactNode } from 'react';

export function ConcernCard({ concern }: { concern: Concern }): ReactNode {
  const t = useText();
  const settle = useBooksAction(settleConcern);
  const { kind, subject, others, reason, excess = [] } = concern;
  const wasReplaced = others.some((other) => other.id === subject.id);

  async function choose(choice: Choice): Promise<void> {
    if (choice === 'discard' && !(await confirm(discardChangeQuestion(t)))) return;
    await settle(concern, choice);
  }

  const buttons = concern.choices.map((choice) => (
    <Button
      key={choice}
      variant="tinted"
      tone={choice === 'discard' ? 'bad' : 'brand'}
      label={t(`sync.choices.${choice}`)}
      onPress={() => choose(choice)}
    />
  ));

  return (
    <Card>
      <Text role="heading" variant="strong" tone="warning">
        {t(`sync.concerns.${kind}`)}
      </Text>
      {reason && <Text variant="small">{describeCode(i18n, reason)}</Text>}
      {excess.map(({ name, qty, unit }, index) => (
        <Notice
          key={index}
          tone="warning"
          message={t('backup.excess', { name, qty: stockLabel(t, { unit }, qty) })}
        />
      ))}
      <RecordCard record={subject} opens={!wasReplaced} showsAuthor nested />
      {/* Of two versions, "this one" must be the one right above the button. */}
      {wasReplaced && buttons}
      {others.length > 0 && (
        <Text variant="label" tone="secondary">
          {t('backup.inTheBooks')}
        </Text>
      )}
      {others.map((other) => (
        <RecordCard key={other.id} record={other} showsAuthor nested />
      ))}
      {!wasReplaced && buttons}
    </Card>
  );
}
