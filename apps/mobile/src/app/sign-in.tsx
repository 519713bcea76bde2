export { SignInScreen as default } from '@/features/account/screens/SignInScreen';
