import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { HeroCard, IconTile, ListCard, Loaded, Menu, MenuRow, Section } from '@/components';
import { useText } from '@/providers/text';
import { space } from '@/theme';
import { type AccountRow, totalHeld } from '@bahi/core/banking';
import { formatRupees } from '@bahi/core/money';

import { OtherEntriesMenu } from './OtherEntriesMenu';
import { useAccounts } from '../hooks/useAccounts';

import type { ReactNode } from 'react';

function AccountCard({ account }: { account: AccountRow }): ReactNode {
  const t = useText();
  const { id, name, kind, balance, archived } = account;
  return (
    <ListCard
      title={name}
      subtitle={archived ? t('common.archived') : undefined}
      leading={
        <IconTile
          icon={kind === 'cash' ? 'cash-outline' : 'business-outline'}
          tone={archived ? 'neutral' : 'brand'}
        />
      }
      value={formatRupees(balance)}
      valueTone={balance < 0 ? 'bad' : undefined}
      onPress={() => router.push(`/account/${id}`)}
    />
  );
}

export function CashAndBankTab(): ReactNode {
  const t = useText();
  const query = useAccounts();
  const addAccount = {
    label: t('banking.addAccount'),
    onPress: () => router.push('/edit-account'),
  };

  return (
    <Loaded query={query}>
      {(accounts) => (
        <ScrollView contentContainerStyle={styles.content}>
          <HeroCard label={t('banking.inAll')} value={formatRupees(totalHeld(accounts))} />
          <Section title={t('banking.accounts')} action={addAccount}>
            {accounts.map((account) => (
              <AccountCard key={account.id} account={account} />
            ))}
          </Section>
          <Menu>
            <MenuRow
              icon="moon-outline"
              label={t('banking.dayClose.title')}
              hint={t('banking.dayClose.hint')}
              onPress={() => router.push('/day-close')}
            />
            <MenuRow
              icon="swap-horizontal"
              label={t('parties.entries.transfer')}
              hint={t('banking.transferHint')}
              onPress={() => router.push('/transfer/new')}
            />
          </Menu>
          <OtherEntriesMenu />
        </ScrollView>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.xxl },
});
