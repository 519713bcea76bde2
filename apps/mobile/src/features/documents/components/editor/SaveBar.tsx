import { Button, Column, Notice, Row, Text, useAnnouncement } from '@/components';
import { i18n, useText } from '@/providers/text';
import { formatRupees } from '@bahi/core/money';
import { DOCUMENT_RULES, taxOf } from '@bahi/core/records';
import { describeError } from '@bahi/i18n';

import { PayChoice } from './PayChoice';

import type { Editing, LiveFigures } from '@bahi/core/documents';
import type { ReactNode } from 'react';

interface SaveBarProps extends Editing {
  figures: LiveFigures;
  onSave: () => Promise<void>;
}

export function SaveBar({
  figures: { totals, problem },
  onSave,
  ...editing
}: SaveBarProps): ReactNode {
  const t = useText();
  const total = totals ? formatRupees(totals.grandTotal) : '–';
  const gst = totals ? taxOf(totals) : 0;
  const fault = problem && describeError(i18n, problem);
  useAnnouncement(fault);

  return (
    <>
      {fault && <Notice tone="bad" icon="alert-circle-outline" message={fault} />}
      {DOCUMENT_RULES[editing.bill.kind].posts && totals && (
        <PayChoice {...editing} total={totals.grandTotal} />
      )}
      <Row>
        <Column gap="none" fill accessible aria-label={`${t('common.total')} ${total}`}>
          <Text variant="label" tone="secondary">
            {gst > 0
              ? t('documents.totals.withGst', { gst: formatRupees(gst) })
              : t('common.total')}
          </Text>
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {total}
          </Text>
        </Column>
        <Button fill label={t('common.save')} onPress={onSave} />
      </Row>
    </>
  );
}
