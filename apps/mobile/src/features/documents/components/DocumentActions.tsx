import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  ActionSheet,
  Button,
  Card,
  Column,
  IconButton,
  Loaded,
  Menu,
  MenuRow,
  Row,
  Text,
} from '@/components';
import { useText } from '@/providers/text';
import { space } from '@/theme';
import { formatDay } from '@bahi/core/dates';
import { lacksSupplierBill, type Standing } from '@bahi/core/documents';
import { formatRupees } from '@bahi/core/money';
import { dotted } from '@bahi/core/text';

import { useStanding } from '../hooks/useBills';
import { useDocumentActions } from '../hooks/useDocumentActions';
import { openDocument } from '../links';
import { AddSupplierBill } from './AddSupplierBill';
import { KIND_ICONS } from './kind-icons';
import { StatusPill } from './StatusPill';

import type { Saved } from '@bahi/core/books';
import type { Document } from '@bahi/core/records';

interface StandingProps {
  document: Saved<Document>;
  standing: Standing;
}

function StandingCard({ document, standing }: StandingProps): ReactNode {
  const t = useText();
  const actions = useDocumentActions(document);
  const [showsMore, setShowsMore] = useState(false);
  const { status, total, due, dueDate, nextStep } = standing;
  const others = standing.actions.filter((action) => action !== nextStep);
  const inMenu = others.filter((action) => action !== 'edit');

  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Row gap="sm" wrap fill style={styles.figure}>
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {formatRupees(total)}
          </Text>
          <StatusPill status={status} />
        </Row>
        {others.includes('edit') && <IconButton {...actions.edit} tone="neutral" />}
        {inMenu.length > 0 && (
          <IconButton
            icon="ellipsis-vertical"
            tone="neutral"
            label={t('common.more')}
            onPress={() => setShowsMore(true)}
          />
        )}
      </Row>
      {due > 0 && dueDate && (
        <Text variant="small" tone="secondary" style={styles.due}>
          {t('documents.dueBy', { amount: formatRupees(due), date: formatDay(dueDate) })}
        </Text>
      )}
      {nextStep && <Button variant="tinted" {...actions[nextStep]} />}
      {showsMore && (
        <ActionSheet
          title={standing.number || t(`common.kinds.${document.kind}`)}
          actions={inMenu.map((action) => actions[action])}
          onClose={() => setShowsMore(false)}
        />
      )}
    </Card>
  );
}

function Ties({ standing: { linked, payments } }: Pick<StandingProps, 'standing'>): ReactNode {
  const t = useText();
  if (linked.length + payments.length === 0) return null;

  return (
    <Menu>
      {linked.map((bill) => (
        <MenuRow
          key={bill.id}
          icon={KIND_ICONS[bill.kind]}
          label={t(`common.kinds.${bill.kind}`)}
          hint={dotted(bill.number, formatDay(bill.date), formatRupees(bill.total))}
          onPress={() => openDocument(bill)}
        />
      ))}
      {payments.map((payment) => (
        <MenuRow
          key={payment.id}
          icon="cash-outline"
          tone="good"
          label={t('documents.payment')}
          hint={dotted(formatDay(payment.date), formatRupees(payment.amount))}
          onPress={() => router.push(`/payment/${payment.id}`)}
        />
      ))}
    </Menu>
  );
}

/** A document's status, its ties, and all that can be done with it besides printing and sharing. */
export function DocumentActions({ document }: Pick<StandingProps, 'document'>): ReactNode {
  return (
    <Loaded query={useStanding(document)}>
      {(standing) => (
        <Column>
          <StandingCard document={document} standing={standing} />
          {lacksSupplierBill(document) && <AddSupplierBill purchase={document} />}
          <Ties standing={standing} />
        </Column>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  figure: { rowGap: 0 },
  due: { marginTop: -space.xs },
});
