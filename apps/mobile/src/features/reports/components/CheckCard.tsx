import { router } from 'expo-router';
import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, Divider, Icon, Pill, Row, Tappable, Text } from '@/components';
import { recordLink } from '@/navigation/record-link';
import { useSync } from '@/providers/session';
import { useText } from '@/providers/text';
import { layout, space, TOUCH_SIZE } from '@/theme';
import { type Check, type Finding, findingTexts } from '@bahi/core/reports';
import { dotted } from '@bahi/core/text';

import { HsnSheet } from './HsnSheet';

import type { Period } from '@bahi/core/dates';

function FindingRow({ finding, onPress }: { finding: Finding; onPress: () => void }): ReactNode {
  const t = useText();
  const [title, ...details] = findingTexts(t, finding);
  return (
    <Tappable onPress={onPress} style={styles.finding}>
      <Row>
        <Column gap="none" fill>
          <Text>{title}</Text>
          <Text variant="small" tone="secondary">
            {dotted(...details)}
          </Text>
        </Column>
        <Icon name="chevron-forward" />
      </Row>
    </Tappable>
  );
}

function SyncButton(): ReactNode {
  const t = useText();
  const sync = useSync();

  async function syncOrSayWhy(): Promise<void> {
    await sync.syncNow();
    const { problem } = sync.status.getState();
    if (problem) throw problem;
  }
  return (
    <Button
      variant="tinted"
      icon="sync-outline"
      label={t('reports.syncNow')}
      onPress={syncOrSayWhy}
    />
  );
}

interface CheckCardProps {
  check: Check;
  period: Period;
  /** A further way to settle it. */
  children?: ReactNode;
}

/** One thing to put right before filing: what it is, where it is, and the way to fix it. */
export function CheckCard({ check, period, children }: CheckCardProps): ReactNode {
  const t = useText();
  const [needsHsn, setNeedsHsn] = useState<Finding | null>(null);
  const { kind, blocks, fix, count, findings } = check;

  function open(finding: Finding): void {
    const href = recordLink(finding);
    if (fix === 'hsn') setNeedsHsn(finding);
    else if (href) router.push(href);
  }

  return (
    <Card style={styles.card}>
      {blocks && (
        <Row>
          <Pill tone="bad" label={t('reports.gstr1.mustFix')} />
        </Row>
      )}
      <Row gap="sm">
        <Icon name={blocks ? 'close-circle' : 'alert-circle'} tone={blocks ? 'bad' : 'warning'} />
        <Text role="heading" variant="strong" style={layout.fill}>
          {t(`reports.checks.${kind}.title`)}
        </Text>
      </Row>
      <Text variant="small" tone="secondary">
        {t(`reports.checks.${kind}.hint`)}
      </Text>
      {findings.map((finding) => (
        <Fragment key={finding.id + finding.name}>
          <Divider />
          <FindingRow finding={finding} onPress={() => open(finding)} />
        </Fragment>
      ))}
      {findings.length > 0 && count > findings.length && (
        <Text variant="smallStrong" tone="secondary">
          {t('reports.gstr1.andMore', { number: count - findings.length })}
        </Text>
      )}
      {fix === 'sync' && <SyncButton />}
      {children}
      {needsHsn && (
        <HsnSheet period={period} finding={needsHsn} onClose={() => setNeedsHsn(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  finding: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
