export { GstReturnScreen as default } from '@/features/reports/screens/GstReturnScreen';
