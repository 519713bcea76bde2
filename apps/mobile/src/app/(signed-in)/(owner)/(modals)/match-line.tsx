export { MatchLineScreen as default } from '@/features/reconciliation/screens/MatchLineScreen';
