export { GstPaymentScreen as default } from '@/features/banking/screens/GstPaymentScreen';
