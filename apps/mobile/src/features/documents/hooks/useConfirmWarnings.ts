import { confirm } from '@/components';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { type Bill, billWarnings, type WarningOptions } from '@bahi/core/documents';

import { firstFew } from '../wording';

type ConfirmWarnings = (bill: Bill, options?: WarningOptions) => Promise<boolean>;

/** Shows all of a bill's warnings in one dialog, and resolves to whether it should be saved. */
export function useConfirmWarnings(): ConfirmWarnings {
  const t = useText();
  const books = useBooks();

  return async (bill, options) => {
    const warnings = (await billWarnings(books, bill, options)).map(({ reason, details }) =>
      t(`documents.warnings.${reason}`, details),
    );
    if (warnings.length === 0) return true;

    return confirm({
      title: t('documents.warnings.title'),
      message: firstFew(t, warnings),
      confirmLabel: t('documents.warnings.confirm'),
    });
  };
}
