export { OwnStoryScreen as default } from '@/features/voices/OwnStoryScreen';
