export { StartRedirect as default } from '@/core/StartRedirect';
