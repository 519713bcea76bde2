export { DayCloseScreen as default } from '@/features/banking/screens/DayCloseScreen';
