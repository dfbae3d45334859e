export { SoundscapesScreen as default } from '@/features/soundscapes/SoundscapesScreen';
