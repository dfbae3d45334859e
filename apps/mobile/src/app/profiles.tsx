export { ProfilePickerScreen as default } from '@/features/profiles/ProfilePickerScreen';
