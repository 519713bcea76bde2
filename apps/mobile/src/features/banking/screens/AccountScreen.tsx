import { router } from 'expo-router';

import { Button, Column, EmptyState, HeroCard, List, LoadedScreen, Screen } from '@/components';
import { BookColumns, BookRowCard } from '@/features/parties/components/BookRowCard';
import { useRouteId } from '@/navigation/useRouteId';
import { useText } from '@/providers/text';
import { formatRupees } from '@bahi/core/money';

import { AccountMenu } from '../components/AccountMenu';
import { useAccount, useAccountBook } from '../hooks/useAccounts';

import type { BookRow } from '@bahi/core/parties';
import type { ReactNode } from 'react';

function AccountBookRow({ row }: { row: BookRow }): ReactNode {
  const t = useText();
  return (
    <BookRowCard
      row={row}
      title={row.name || t(row.title)}
      balance={t('banking.balanceAfter', { amount: formatRupees(row.balance) })}
      went={{ label: t('banking.moneyOut'), amount: row.credit }}
      came={{ label: t('banking.moneyIn'), amount: row.debit }}
    />
  );
}

export function AccountScreen(): ReactNode {
  const t = useText();
  const id = useRouteId();
  const query = useAccount(id);
  const rows = useAccountBook(id);

  const empty = (
    <EmptyState
      icon="book-outline"
      title={t('banking.bookEmpty')}
      message={t('banking.bookEmptyHint')}
      action={{ label: t('common.edit'), onPress: () => router.push(`/edit-account?id=${id}`) }}
    />
  );

  return (
    <LoadedScreen query={query}>
      {(account) => (
        <Screen
          title={account.name}
          subtitle={account.archived ? t('common.archived') : undefined}
          actions={<AccountMenu account={account} />}
          scroll={false}
        >
          <List
            query={rows}
            keyOf={(row) => row.id}
            renderRow={(row) => <AccountBookRow row={row} />}
            empty={empty}
            header={
              <Column>
                <HeroCard label={t('parties.balance')} value={formatRupees(account.balance)} />
                {account.kind === 'bank' && (
                  <Button
                    variant="tinted"
                    icon="git-compare-outline"
                    label={t('banking.matchStatement')}
                    onPress={() => router.push(`/reconcile?accountId=${id}`)}
                  />
                )}
                {!!rows.data?.length && (
                  <BookColumns went={t('banking.moneyOut')} came={t('banking.moneyIn')} />
                )}
              </Column>
            }
          />
        </Screen>
      )}
    </LoadedScreen>
  );
}
