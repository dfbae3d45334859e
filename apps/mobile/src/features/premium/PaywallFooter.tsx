import { View } from 'react-native';
import { Button } from '@/components/Button';
import type { PlanOffer } from '@/services/purchases';
import { layout } from '@/theme/scale';
import { BuyButton } from './BuyButton';
import { OutcomeBanner, WaitingBanner } from './StoreBanners';
import { useAccount } from './useAccount';
import { useStoreActions } from './useStoreActions';

function MainButton({ chosen }: { chosen: PlanOffer | undefined }) {
  const { standing } = useAccount();
  const { manage, isBusy } = useStoreActions();
  if (chosen) return <BuyButton offer={chosen} />;
  if (standing !== 'on-hold')
    return <Button label="Buy" disabled busy={isBusy} style={layout.fill} />;
  return <Button label="Open the store" busy={isBusy} onPress={manage} style={layout.fill} />;
}

export function PaywallFooter({ chosen }: { chosen: PlanOffer | undefined }) {
  const { restore, isBusy } = useStoreActions();
  return (
    <>
      <WaitingBanner />
      <OutcomeBanner />
      <View style={layout.tightRow}>
        <Button kind="plain" label="Restore" disabled={isBusy} onPress={restore} />
        <MainButton chosen={chosen} />
      </View>
    </>
  );
}
