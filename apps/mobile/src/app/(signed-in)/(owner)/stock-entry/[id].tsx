export { StockEntryScreen as default } from '@/features/stock/screens/StockEntryScreen';
