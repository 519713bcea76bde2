import { type Query, useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import { listMoneyAccounts } from '@bahi/core/banking';
import { listCategories } from '@bahi/core/expenses';

import type { Option } from '@/components';

interface EntryOptions {
  categories: Option<string>[];
  otherAccounts: Option<string>[];
}

function optionFor({ id, name }: { id: string; name: string }): Option<string> {
  return { value: id, label: name };
}

export function useEntryOptions(accountId: string): Query<EntryOptions> {
  const t = useText();
  return useBooksQuery(['statementEntryOptions', accountId], async (books) => {
    const accounts = await listMoneyAccounts(books);
    return {
      categories: (await listCategories(books, t)).map(optionFor),
      otherAccounts: accounts.filter((account) => account.id !== accountId).map(optionFor),
    };
  });
}
