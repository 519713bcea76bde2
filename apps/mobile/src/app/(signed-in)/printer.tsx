export { PrinterScreen as default } from '@/features/printing/screens/PrinterScreen';
