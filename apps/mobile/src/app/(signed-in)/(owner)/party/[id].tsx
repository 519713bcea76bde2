export { KhataScreen as default } from '@/features/parties/screens/KhataScreen';
