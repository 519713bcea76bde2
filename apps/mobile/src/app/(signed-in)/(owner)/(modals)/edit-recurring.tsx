export { RecurringSetupScreen as default } from '@/features/recurring/screens/RecurringSetupScreen';
