export { MoneyEntryScreen as default } from '@/features/banking/screens/MoneyEntryScreen';
