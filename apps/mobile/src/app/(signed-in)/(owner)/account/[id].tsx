export { AccountScreen as default } from '@/features/banking/screens/AccountScreen';
