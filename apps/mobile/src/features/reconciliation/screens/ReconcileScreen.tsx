import { useLocalSearchParams } from 'expo-router';
import { lazy, type ReactNode, Suspense, useState } from 'react';

import { LoadedScreen, Screen, Spinner } from '@/components';
import { usePickFile } from '@/features/importing/hooks/usePickFile';
import { useBooks } from '@/providers/session';
import { starterAccountId } from '@bahi/core/business';

import { StatementLines } from '../components/StatementLines';
import { useReconciliation } from '../hooks/useReconciliation';

import type { OpenedStatement } from '../components/StatementReview';

// It brings the spreadsheet library with it, which must stay out of the app's start.
const StatementReview = lazy(() => import('../components/StatementReview'));

export function ReconcileScreen(): ReactNode {
  const books = useBooks();
  const accountId = String(useLocalSearchParams().accountId ?? starterAccountId(books, 'bank'));
  const query = useReconciliation(accountId);
  const pickFile = usePickFile();
  const [file, setFile] = useState<OpenedStatement | null>(null);

  async function chooseFile(): Promise<void> {
    const picked = await pickFile();
    if (!picked) return;
    const { openStatement } = await import('@bahi/core/importing');
    setFile({ name: picked.name, ...(await openStatement(books, accountId, picked.bytes)) });
  }

  if (file) {
    return (
      <Suspense
        fallback={
          <Screen title="">
            <Spinner />
          </Screen>
        }
      >
        <StatementReview accountId={accountId} file={file} onClose={() => setFile(null)} />
      </Suspense>
    );
  }
  return (
    <LoadedScreen query={query}>
      {(reconciliation) => (
        <StatementLines
          accountId={accountId}
          reconciliation={reconciliation}
          onImport={chooseFile}
        />
      )}
    </LoadedScreen>
  );
}
