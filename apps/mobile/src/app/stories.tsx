export { StoryListScreen as default } from '@/features/library/StoryListScreen';
