import { type Query, useBooksQuery } from '@/providers/queries';
import { useToday } from '@/providers/session';
import { getSalesTrend, type SalesTrend } from '@bahi/core/reports/glance';

export function useSalesTrend(): Query<SalesTrend> {
  return useBooksQuery(['salesTrend', useToday()], getSalesTrend);
}
