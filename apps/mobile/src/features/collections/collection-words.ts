import type { CollectionPage } from '@/domain/finding/collections';
import { counted } from '@/lib/wording';

export const sizeOf = ({ collection, stories }: CollectionPage) =>
  collection.isSeries
    ? counted(stories.length, 'night')
    : counted(stories.length, 'story', 'stories');

export const nightName = (index: number) => `Night ${index + 1}`;
