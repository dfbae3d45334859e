export { ParentZoneScreen as default } from '@/features/parent/ParentZoneScreen';
