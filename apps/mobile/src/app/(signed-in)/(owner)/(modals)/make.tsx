export { MakeScreen as default } from '@/features/stock/screens/MakeScreen';
