export { Navigator as default } from '@/core/Navigator';
export { TroubleScreen as ErrorBoundary } from '@/core/TroubleScreen';
