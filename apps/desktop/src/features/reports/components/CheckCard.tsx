import { NavLink, Text } from '@mantine/core';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { IoChevronForward, IoSync } from 'react-icons/io5';

import { Button, Card, Notice, Pill } from '@/components';
import { useOpenRecord } from '@/navigation/useOpenRecord';
import { useSync } from '@/providers/session';
import { useText } from '@/providers/text';
import { type Check, type Finding, findingTexts } from '@bahi/core/reports';
import { dotted } from '@bahi/core/text';

import { HsnDialog } from './HsnDialog';

import type { Period } from '@bahi/core/dates';

/** One thing to put right before filing: what it is, where it is, and the way to fix it. */
export function CheckCard({
  check,
  period,
  children,
}: PropsWithChildren<{ check: Check; period: Period }>): ReactNode {
  const t = useText();
  const sync = useSync();
  const records = useOpenRecord();
  const [needsHsn, setNeedsHsn] = useState<Finding | null>(null);
  const { kind, blocks, fix, count, findings } = check;
  const open = fix === 'hsn' ? setNeedsHsn : records.onOpen;

  async function syncOrSayWhy(): Promise<void> {
    await sync.syncNow();
    const { problem } = sync.status.getState();
    if (problem) throw problem;
  }

  function row(finding: Finding): ReactNode {
    const [name, ...details] = findingTexts(t, finding);
    return (
      <NavLink
        key={finding.id + finding.name}
        component="button"
        bdrs="md"
        label={name}
        description={dotted(...details)}
        rightSection={<IoChevronForward aria-hidden />}
        onClick={() => open(finding)}
      />
    );
  }

  return (
    <Card
      title={t(`reports.checks.${kind}.title`)}
      actions={blocks && <Pill tone="bad" label={t('reports.gstr1.mustFix')} />}
    >
      <Notice tone={blocks ? 'bad' : 'warning'} message={t(`reports.checks.${kind}.hint`)} />
      {findings.length > 0 && <div>{findings.map(row)}</div>}
      {findings.length > 0 && count > findings.length && (
        <Text size="sm" c="dimmed" px="sm">
          {t('reports.gstr1.andMore', { number: count - findings.length })}
        </Text>
      )}
      {fix === 'sync' && (
        <Button
          variant="light"
          ml="auto"
          icon={IoSync}
          label={t('reports.syncNow')}
          onClick={syncOrSayWhy}
        />
      )}
      {children}
      {needsHsn && (
        <HsnDialog period={period} finding={needsHsn} onClose={() => setNeedsHsn(null)} />
      )}
    </Card>
  );
}
