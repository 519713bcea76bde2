export { HistoryScreen as default } from '@/features/sync/screens/HistoryScreen';
