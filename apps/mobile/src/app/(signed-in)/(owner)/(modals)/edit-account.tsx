export { EditAccountScreen as default } from '@/features/banking/screens/EditAccountScreen';
