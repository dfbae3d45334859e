export { ChangePinScreen as default } from '@/features/pin/ChangePinScreen';
