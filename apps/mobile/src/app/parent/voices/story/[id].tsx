export { ChapterListScreen as default } from '@/features/voices/ChapterListScreen';
