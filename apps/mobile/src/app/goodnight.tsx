export { GoodnightScreen as default } from '@/features/listening/GoodnightScreen';
