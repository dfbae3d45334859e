export { SwitchChildScreen as default } from '@/features/parent/SwitchChildScreen';
