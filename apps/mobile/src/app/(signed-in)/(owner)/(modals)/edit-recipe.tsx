export { RecipeFormScreen as default } from '@/features/stock/screens/RecipeFormScreen';
