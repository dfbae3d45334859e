export { StoryNotesScreen as default } from '@/features/report/StoryNotesScreen';
