export { StoryNotesScreen as default } from '@/features/parent-library/StoryNotesScreen';
