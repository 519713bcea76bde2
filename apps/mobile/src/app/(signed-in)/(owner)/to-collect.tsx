export { ToCollectScreen as default } from '@/features/parties/screens/ToCollectScreen';
