import { confirm } from '@/components';
import { useText } from '@/providers/text';

/** Stock may go below zero, once the owner has been told that it will. */
export function useConfirmBelowZero(): (
  goesBelowZero: boolean,
  shortages?: string[],
) => Promise<boolean> {
  const t = useText();
  return async (goesBelowZero, shortages = []) =>
    !goesBelowZero ||
    confirm({
      title: t('stock.belowZero.title'),
      message: [...shortages, t('stock.belowZero.message')].join('\n'),
      confirmLabel: t('stock.belowZero.confirm'),
    });
}
