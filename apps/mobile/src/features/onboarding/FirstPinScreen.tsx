import { ChoosePin } from '@/features/pin/ChoosePin';

export function FirstPinScreen() {
  return <ChoosePin title="Choose a parent PIN" overline="Step 1 of 2" />;
}
