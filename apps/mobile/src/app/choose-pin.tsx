export { FirstPinScreen as default } from '@/features/onboarding/FirstPinScreen';
