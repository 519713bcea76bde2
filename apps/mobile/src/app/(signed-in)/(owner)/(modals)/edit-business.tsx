export { BusinessDetailsScreen as default } from '@/features/account/screens/BusinessDetailsScreen';
