export { TransferScreen as default } from '@/features/banking/screens/TransferScreen';
