export { LabelsScreen as default } from '@/features/labels/screens/LabelsScreen';
