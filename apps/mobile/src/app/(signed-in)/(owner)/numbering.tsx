export { NumberingScreen as default } from '@/features/documents/screens/NumberingScreen';
