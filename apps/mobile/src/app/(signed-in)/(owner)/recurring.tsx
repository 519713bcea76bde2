export { RecurringScreen as default } from '@/features/recurring/screens/RecurringScreen';
