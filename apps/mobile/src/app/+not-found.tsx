export { NotFoundScreen as default } from '@/features/account/screens/NotFoundScreen';
