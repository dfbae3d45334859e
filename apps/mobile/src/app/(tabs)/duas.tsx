export { DuasScreen as default } from '@/features/duas/DuasScreen';
