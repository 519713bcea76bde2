import { confirm } from '@/components';
import { useText } from '@/providers/text';

/** Stock may go below zero, once the owner has been told that it will. */
export function useConfirmBelowZero(): (goesBelowZero: boolean) => Promise<boolean> {
  const t = useText();
  return async (goesBelowZero) =>
    !goesBelowZero ||
    confirm({
      title: t('stock.belowZero.title'),
      message: t('stock.belowZero.message'),
      confirmLabel: t('stock.belowZero.confirm'),
    });
}
