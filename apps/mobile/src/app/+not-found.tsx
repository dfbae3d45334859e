export { NotFoundScreen as default } from '@/features/catalog/NotFoundScreen';
