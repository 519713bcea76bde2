export { PartiesScreen as default } from '@/features/parties/screens/PartiesScreen';
