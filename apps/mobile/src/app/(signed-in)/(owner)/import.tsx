export { ImportScreen as default } from '@/features/importing/screens/ImportScreen';
