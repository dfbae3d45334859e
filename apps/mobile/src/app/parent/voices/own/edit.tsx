export { OwnStoryFormScreen as default } from '@/features/voices/OwnStoryFormScreen';
