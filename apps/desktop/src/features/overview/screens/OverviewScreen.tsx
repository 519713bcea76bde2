import { Grid, Stack, Title } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import {
  IoAlertCircleOutline,
  IoCartOutline,
  IoCashOutline,
  IoReceiptOutline,
  IoWalletOutline,
} from 'react-icons/io5';
import { useNavigate } from 'react-router';

import { Button, Card, EmptyState, Loaded, Notice, Page } from '@/components';
import { BillNotices } from '@/features/documents/components/BillNotices';
import { BillsTable } from '@/features/documents/components/BillsTable';
import { entryLink, NEW_SALE } from '@/features/documents/links';
import { ExpenseDialog } from '@/features/expenses/components/ExpenseDialog';
import { PaymentDialog } from '@/features/payments/components/PaymentDialog';
import { ChangedAfterFiling } from '@/features/reports/components/ChangedAfterFiling';
import { useBooksQuery } from '@/providers/queries';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import { getOverview } from '@bahi/core/business';
import { formatDay, plusDays } from '@bahi/core/dates';
import { listBills } from '@bahi/core/documents';
import { countLowStock } from '@bahi/core/items';

import { Figures } from '../components/Figures';
import { ReportCard } from '../components/ReportCard';

const DAYS_CHARTED = 30;
const RECENT_BILLS = { offset: 0, limit: 5 };

function QuickActions(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const [dialog, setDialog] = useState<'expense' | 'payment' | null>(null);

  return (
    <>
      <Button
        variant="default"
        icon={IoCartOutline}
        label={t('home.quick.purchase')}
        onClick={() => navigate(entryLink({ kind: 'purchaseBill' }))}
      />
      <Button
        variant="default"
        icon={IoWalletOutline}
        label={t('home.quick.expense')}
        onClick={() => setDialog('expense')}
      />
      <Button
        variant="default"
        icon={IoCashOutline}
        label={t('home.quick.paymentIn')}
        onClick={() => setDialog('payment')}
      />
      {dialog === 'expense' && <ExpenseDialog onClose={() => setDialog(null)} />}
      {dialog === 'payment' && <PaymentDialog direction="in" onClose={() => setDialog(null)} />}
    </>
  );
}

function Trade(): ReactNode {
  const t = useText();
  const today = useToday();
  const navigate = useNavigate();
  const bills = useBooksQuery(['recentBills'], (books) => listBills(books, {}, RECENT_BILLS));
  const period = { from: plusDays(today, 1 - DAYS_CHARTED), to: today };

  if (bills.data?.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={IoReceiptOutline}
          title={t('home.empty.title')}
          message={t('home.empty.message')}
          action={{ label: t('home.empty.action'), onClick: () => navigate(NEW_SALE) }}
        />
      </Card>
    );
  }

  return (
    <>
      <Grid gap="sm">
        <Grid.Col span={7}>
          <ReportCard name="salesByDay" period={period} />
        </Grid.Col>
        <Grid.Col span={5}>
          <Stack gap="sm" h="100%">
            <ReportCard name="salesByItem" period={period} />
            <ReportCard name="expensesByCategory" period={period} />
          </Stack>
        </Grid.Col>
      </Grid>
      <Title order={2}>{t('home.recentBills')}</Title>
      <Loaded query={bills}>
        {(rows) => <BillsTable label={t('home.recentBills')} rows={rows} />}
      </Loaded>
    </>
  );
}

export function OverviewScreen(): ReactNode {
  const t = useText();
  const today = useToday();
  const navigate = useNavigate();
  const overview = useBooksQuery(['overview'], getOverview);
  const runningLow = useBooksQuery(['lowStock'], countLowStock).data ?? 0;

  return (
    <Page title={t('common.tabs.home')} subtitle={formatDay(today)} actions={<QuickActions />}>
      <Loaded query={overview}>{(figures) => <Figures {...figures} />}</Loaded>
      <BillNotices />
      <ChangedAfterFiling />
      {runningLow > 0 && (
        <Notice
          tone="warning"
          icon={IoAlertCircleOutline}
          message={t('home.lowStock', { count: runningLow })}
          action={{ label: t('common.seeAll'), onClick: () => navigate('/items?filter=low') }}
        />
      )}
      <Trade />
    </Page>
  );
}
