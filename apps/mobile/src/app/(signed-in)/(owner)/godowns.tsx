export { GodownsScreen as default } from '@/features/stock/screens/GodownsScreen';
