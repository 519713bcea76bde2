export { EditPartyScreen as default } from '@/features/parties/screens/EditPartyScreen';
