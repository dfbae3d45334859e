import { useRoute } from 'expo-router/react-navigation';
import { useNotify } from '@/components/Notice';
import { useApp, useStore } from '@/core/app-context';
import type { Plan } from '@/services/purchases';
import { outcomeWords } from './plan-words';

/** This screen's visits to the store. Its route outlasts a shut gate, and so does their outcome. */
export function useStoreActions() {
  const { gate, storeVisits } = useApp();
  const notify = useNotify();
  const { key } = useRoute();
  const latest = useStore(storeVisits.latest);

  return {
    isBusy: latest?.isUnderWay ?? false,
    visit: latest?.from === key ? latest : null,
    restore: () => storeVisits.restore(key),
    manage: () => storeVisits.manage(key),

    async buy(plan: Plan) {
      const outcome = await storeVisits.buy(key, plan);
      const message = outcome && outcomeWords[outcome];
      // After a long wait the PIN pad stands where the screen was, so it is said there too.
      if (message && !gate.state.getState().isOpen) notify({ icon: 'information-circle', message });
    },
  };
}
