export { Navigator as default } from '@/features/navigator/Navigator';
export { TroubleScreen as ErrorBoundary } from '@/features/navigator/TroubleScreen';
