export { BusinessSetupScreen as default } from '@/features/account/screens/BusinessSetupScreen';
