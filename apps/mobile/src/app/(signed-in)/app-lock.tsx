export { LockSettingsScreen as default } from '@/features/lock/screens/LockSettingsScreen';
