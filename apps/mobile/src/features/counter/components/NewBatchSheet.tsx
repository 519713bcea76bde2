import { FormSheet } from '@/components';
import { useLineForm } from '@/features/documents/hooks/useLineForm';
import { NewBatchFields } from '@/features/items/components/NewBatchFields';
import { useText } from '@/providers/text';

import type { BillLine } from '@bahi/core/documents';
import type { ReactNode } from 'react';

interface NewBatchSheetProps {
  line: BillLine;
  onDone: (line: BillLine) => void;
  onClose: () => void;
}

/** For goods that are on the shelf before their purchase is in the books. */
export function NewBatchSheet({ line, onDone, onClose }: NewBatchSheetProps): ReactNode {
  const t = useText();
  const { form } = useLineForm({ ...line, batch: undefined }, { needsBatch: true });

  return (
    <FormSheet
      title={t('documents.line.newBatch')}
      form={form}
      onDone={(entered) => onDone({ ...entered, key: line.key })}
      onClose={onClose}
    >
      <NewBatchFields control={form.control} codeName="batchCode" expiryName="expiry" />
    </FormSheet>
  );
}
