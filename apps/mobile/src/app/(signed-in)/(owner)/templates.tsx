export { TemplatesScreen as default } from '@/features/printing/screens/TemplatesScreen';
