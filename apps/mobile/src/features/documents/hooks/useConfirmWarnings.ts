import { confirm } from '@/components';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { type Bill, type WarningOptions, warningsQuestion } from '@bahi/core/documents';

type ConfirmWarnings = (bill: Bill, options?: WarningOptions) => Promise<boolean>;

/** Shows all of a bill's warnings in one dialog, and resolves to whether it should be saved. */
export function useConfirmWarnings(): ConfirmWarnings {
  const t = useText();
  const books = useBooks();

  return async (bill, options) => {
    const question = await warningsQuestion(books, t, bill, options);
    return question ? confirm(question) : true;
  };
}
