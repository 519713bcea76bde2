import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import {
  Column,
  EmptyState,
  IconButton,
  IconTile,
  List,
  ListCard,
  Pill,
  Screen,
  Section,
  Text,
} from '@/components';
import { StatusPill } from '@/features/documents/components/StatusPill';
import { openEditor } from '@/features/documents/links';
import { useText } from '@/providers/text';
import { formatDay } from '@bahi/core/dates';
import { formatRupees } from '@bahi/core/money';

import { InvoicePicker } from '../components/InvoicePicker';
import { useRecurringList, useWaitingDrafts } from '../hooks/useRecurring';

import type { Tone } from '@/theme';
import type { Recurring, WaitingDraft } from '@bahi/core/recurring';

const STATUS_TONES: Record<Recurring['status'], Tone> = {
  running: 'good',
  paused: 'warning',
  ended: 'neutral',
};

function openSetup(templateId: string): void {
  router.push({ pathname: '/edit-recurring', params: { templateId } });
}

function RecurringCard({ schedule, template, status, nextDate }: Recurring): ReactNode {
  const t = useText();
  const frequency = t(`recurring.frequencies.${schedule.frequency}`);
  const standing = t(`recurring.status.${status}`, { date: formatDay(nextDate) });
  const isRunning = status === 'running';
  return (
    <ListCard
      title={template.party?.name ?? ''}
      subtitle={isRunning ? standing : frequency}
      value={formatRupees(template.grandTotal)}
      trailing={<Pill label={isRunning ? frequency : standing} tone={STATUS_TONES[status]} />}
      onPress={() => openSetup(schedule.templateId)}
    />
  );
}

function Drafts({ drafts }: { drafts: WaitingDraft[] }): ReactNode {
  const t = useText();
  return (
    <Column gap="lg">
      <Section title={t('recurring.drafts')}>
        {drafts.map(({ id, partyName, date, grandTotal }) => (
          <ListCard
            key={id}
            leading={<IconTile icon="create-outline" tone="warning" size={44} />}
            title={partyName}
            subtitle={formatDay(date)}
            value={formatRupees(grandTotal)}
            trailing={<StatusPill status="draft" />}
            onPress={() => openEditor({ id })}
          />
        ))}
      </Section>
      <Text role="heading" variant="strong">
        {t('recurring.repeating')}
      </Text>
    </Column>
  );
}

export function RecurringScreen(): ReactNode {
  const t = useText();
  const drafts = useWaitingDrafts().data ?? [];
  const [picking, setPicking] = useState(false);
  const choose = { label: t('recurring.chooseInvoice'), onPress: () => setPicking(true) };

  function pick(invoiceId: string): void {
    setPicking(false);
    openSetup(invoiceId);
  }

  return (
    <Screen
      title={t('recurring.title')}
      actions={<IconButton icon="add" tone="brand" {...choose} />}
      scroll={false}
    >
      <List
        query={useRecurringList()}
        keyOf={({ schedule }) => schedule.id}
        renderRow={(recurring) => <RecurringCard {...recurring} />}
        header={drafts.length > 0 ? <Drafts drafts={drafts} /> : undefined}
        empty={
          <EmptyState
            icon="repeat"
            title={t('recurring.empty')}
            message={t('recurring.explained')}
            action={choose}
          />
        }
      />
      {picking && <InvoicePicker onPick={pick} onClose={() => setPicking(false)} />}
    </Screen>
  );
}
