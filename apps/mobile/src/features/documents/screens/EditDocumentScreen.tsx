import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { LoadedScreen } from '@/components';
import { BackToHome } from '@/navigation/BackToHome';
import { useIsOwner } from '@/providers/session';
import { type BillRequest, billRequestSchema, isPurchase } from '@bahi/core/documents';

import { BillEditor } from '../components/editor/BillEditor';
import { useOpenedBill } from '../hooks/useOpenedBill';
import { useKeeper } from '../hooks/useUnfinished';

interface OpeningProps {
  request: BillRequest;
  onStartAgain: () => void;
}

function Opening({ request, onStartAgain }: OpeningProps): ReactNode {
  const keeper = useKeeper(request);
  return (
    <LoadedScreen query={useOpenedBill(request, keeper)}>
      {(opened) => <BillEditor opened={opened} keeper={keeper} onStartAgain={onStartAgain} />}
    </LoadedScreen>
  );
}

export function EditDocumentScreen(): ReactNode {
  const request = billRequestSchema.parse(useLocalSearchParams());
  const [attempt, setAttempt] = useState(0);
  const isOwner = useIsOwner();

  if (isPurchase(request) && !isOwner) return <BackToHome />;
  return (
    <Opening
      key={JSON.stringify([request, attempt])}
      request={request}
      onStartAgain={() => setAttempt(attempt + 1)}
    />
  );
}
