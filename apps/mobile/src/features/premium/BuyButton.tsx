import { useState } from 'react';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/Sheet';
import type { PlanOffer } from '@/services/purchases';
import { layout } from '@/theme/scale';
import { planNames, secondBillText } from './plan-words';
import { useAccount } from './useAccount';
import { useStoreActions } from './useStoreActions';

/** Asks first wherever the family could end up with two bills. */
export function BuyButton({ offer: { plan, price } }: { offer: PlanOffer }) {
  const warning = secondBillText(plan, useAccount());
  const { buy, isBusy } = useStoreActions();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        label={`Buy for ${price}`}
        busy={isBusy}
        onPress={() => (warning ? setAsking(true) : buy(plan))}
        style={layout.fill}
      />
      {isAsking && warning && (
        <ConfirmSheet
          title="You could pay twice"
          message={warning}
          confirmLabel={`Buy ${planNames[plan]} anyway`}
          cancelLabel="Not now"
          onConfirm={() => buy(plan)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
