export { PreviewScreen as default } from '@/features/preview/screens/PreviewScreen';
