export { ManufactureScreen as default } from '@/features/stock/screens/ManufactureScreen';
