export { StoryListScreen as default } from '@/features/voices/StoryListScreen';
