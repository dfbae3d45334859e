import { View } from 'react-native';
import { canBuy, yearlySaving } from '@/domain/premium/offer-rules';
import type { Plan, PlanOffer } from '@/services/purchases';
import { layout } from '@/theme/scale';
import { PlanChoice } from './PlanChoice';
import { useAccount } from './useAccount';

interface PlanListProps {
  offers: PlanOffer[];
  chosen: PlanOffer | undefined;
  onPick: (plan: Plan) => void;
}

export function PlanList({ offers, chosen, onPick }: PlanListProps) {
  const account = useAccount();
  return (
    <View role="radiogroup" aria-label="Plans" style={layout.tightStack}>
      {offers.map((offer) => (
        <PlanChoice
          key={offer.plan}
          offer={offer}
          saving={offer.plan === 'yearly' ? yearlySaving(offers) : null}
          isChosen={offer === chosen}
          disabled={!canBuy(offer.plan, account)}
          onPress={() => onPick(offer.plan)}
        />
      ))}
    </View>
  );
}
