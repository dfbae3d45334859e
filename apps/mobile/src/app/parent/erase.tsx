export { EraseScreen as default } from '@/features/erase/EraseScreen';
