export { NewChildScreen as default } from '@/features/parent/NewChildScreen';
