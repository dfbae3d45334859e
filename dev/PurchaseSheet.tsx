import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Type } from '@/components/Type';
import { planNames } from '@/features/premium/plan-words';
import type { PlanOffer } from '@/services/purchases';

const request = createStore<{ offer: PlanOffer; answer: (confirmed: boolean) => void } | null>(
  () => null,
);

export const showPurchaseSheet = (offer: PlanOffer) =>
  new Promise<boolean>((answer) => request.setState({ offer, answer }, true)).finally(() =>
    request.setState(null, true),
  );

export function PurchaseSheet() {
  const open = useStore(request);
  if (!open) return null;
  const { offer, answer } = open;
  return (
    <Sheet title="Test store" onClose={() => answer(false)}>
      <Type tone="quiet">
        Fanoos Premium, {planNames[offer.plan]}, {offer.price}. Nothing is charged.
      </Type>
      <Button label="Confirm" onPress={() => answer(true)} />
      <Button kind="plain" label="Cancel" onPress={() => answer(false)} />
    </Sheet>
  );
}
