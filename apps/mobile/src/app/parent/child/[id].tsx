export { EditChildScreen as default } from '@/features/parent/EditChildScreen';
