export { BooksScreen as default } from '@/features/books/screens/BooksScreen';
