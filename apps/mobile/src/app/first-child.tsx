export { FirstChildScreen as default } from '@/features/onboarding/FirstChildScreen';
