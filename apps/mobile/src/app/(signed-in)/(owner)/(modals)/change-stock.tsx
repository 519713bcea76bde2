export { ChangeStockScreen as default } from '@/features/stock/screens/ChangeStockScreen';
