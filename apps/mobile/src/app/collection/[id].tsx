export { CollectionScreen as default } from '@/features/collections/CollectionScreen';
