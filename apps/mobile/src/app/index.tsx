export { StartRedirect as default } from '@/features/navigator/StartRedirect';
