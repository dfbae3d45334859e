export { StoryScreen as default } from '@/features/library/StoryScreen';
