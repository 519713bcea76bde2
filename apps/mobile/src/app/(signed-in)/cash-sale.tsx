export { CashSaleScreen as default } from '@/features/counter/screens/CashSaleScreen';
