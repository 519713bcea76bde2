export { CatalogueScreen as default } from '@/features/catalogues/screens/CatalogueScreen';
