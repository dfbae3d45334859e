import { useState } from 'react';
import { useBusy } from '@/components/useBusy';
import { useApp } from '@/core/app-context';
import type { Plan } from '@/services/purchases';
import { STORE_UNAVAILABLE } from './plan-words';

const buyMessages = {
  purchased: null,
  unconfirmed: 'The purchase went through. Tap Restore to finish.',
  cancelled: 'Purchase not completed',
  failed: 'Purchase not completed',
};

const restoreMessages = {
  restored: 'Premium is restored',
  nothing: 'No purchase was found for this store account',
  unreachable: STORE_UNAVAILABLE,
};

/** Everything that opens the store's own sheet, one at a time, with what to say afterwards. */
export function useStoreActions() {
  const { gate, premium } = useApp();
  const [isBusy, runOnce] = useBusy();
  const [message, setMessage] = useState<string | null>(null);

  const run = (action: () => Promise<string | null>) =>
    runOnce(async () => {
      setMessage(null);
      setMessage(await gate.holdOpenDuring(action));
    });

  return {
    isBusy,
    message,
    buy: (plan: Plan) => run(async () => buyMessages[await premium.buy(plan)]),
    restore: () => run(async () => restoreMessages[await premium.restore()]),
    manage: () =>
      run(() =>
        premium.manage().then(
          () => null,
          () => STORE_UNAVAILABLE,
        ),
      ),
  };
}
