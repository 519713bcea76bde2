export { KhataEntryScreen as default } from '@/features/payments/screens/KhataEntryScreen';
