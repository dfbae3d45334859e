export { TermsScreen as default } from '@/features/premium/TermsScreen';
