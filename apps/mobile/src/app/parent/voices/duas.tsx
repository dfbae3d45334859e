export { DuaListScreen as default } from '@/features/voices/DuaListScreen';
