import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Page } from '@/components/Page';
import { BackButton } from '@/components/TopBar';
import { canBuy, suggestedOffer } from '@/domain/premium/offer-rules';
import { HowItIsMade } from '@/features/catalog/HowItIsMade';
import type { Plan } from '@/services/purchases';
import { usePalette } from '@/theme/palettes';
import { Benefits } from './Benefits';
import { PaywallFooter } from './PaywallFooter';
import { PlanList } from './PlanList';
import { SmallPrint } from './SmallPrint';
import { LapseBanner, UnavailableBanner } from './StoreBanners';
import { useAccount } from './useAccount';
import { useLeaveWhenUnlocked } from './useLeaveWhenUnlocked';
import { useOffers } from './useOffers';

export function PaywallScreen() {
  const account = useAccount();
  const palette = usePalette();
  const [offers, reload] = useOffers();
  const [picked, setPicked] = useState<Plan>();
  useLeaveWhenUnlocked();

  const listed = Array.isArray(offers) ? offers : [];
  const chosen =
    listed.find(({ plan }) => plan === picked && canBuy(plan, account)) ??
    suggestedOffer(listed, account);

  return (
    <Page
      title="Fanoos Premium"
      leading={<BackButton label="Close" icon="close" />}
      footer={<PaywallFooter chosen={chosen} />}
    >
      <LapseBanner />
      <Benefits />
      {offers === 'loading' && (
        <ActivityIndicator aria-label="Loading prices" color={palette.action} />
      )}
      {offers === 'unavailable' && <UnavailableBanner onRetry={reload} />}
      {listed.length > 0 && <PlanList offers={listed} chosen={chosen} onPick={setPicked} />}
      <HowItIsMade />
      <SmallPrint />
    </Page>
  );
}
