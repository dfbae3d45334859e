export { DuaScreen as default } from '@/features/duas/DuaScreen';
