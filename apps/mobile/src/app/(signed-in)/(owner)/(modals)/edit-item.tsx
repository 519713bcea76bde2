export { ItemFormScreen as default } from '@/features/items/screens/ItemFormScreen';
