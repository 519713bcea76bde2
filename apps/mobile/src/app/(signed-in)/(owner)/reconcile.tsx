export { ReconcileScreen as default } from '@/features/reconciliation/screens/ReconcileScreen';
