export { AboutScreen as default } from '@/features/parent/AboutScreen';
