import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { isInterrupted } from '@/domain/premium/entitlement';
import { outcomeWords, planList, planNames, stateText } from './plan-words';
import { useAccount } from './useAccount';
import { useStoreActions } from './useStoreActions';

export function UnavailableBanner({ onRetry }: { onRetry: () => void }) {
  return (
    <Banner
      icon="cloud-offline"
      message={outcomeWords.unreachable}
      action={<Button kind="link" size="small" label="Try again" onPress={onRetry} />}
    />
  );
}

/** How this screen's last visit to the store ended. A wait has a banner of its own. */
export function OutcomeBanner() {
  const { visit } = useStoreActions();
  if (!visit?.outcome || visit.outcome === 'waiting') return null;
  if (visit.outcome === 'unreachable') return <UnavailableBanner onRetry={visit.retry} />;
  const message = outcomeWords[visit.outcome];
  return message && <Banner icon="information-circle" message={message} />;
}

export function WaitingBanner() {
  const plans = useAccount().waiting.map(({ plan }) => plan);
  if (plans.length === 0) return null;
  return (
    <Banner
      icon="hourglass-outline"
      message={`${outcomeWords.waiting}: ${planList(plans)}. It starts once it is approved.`}
    />
  );
}

/** Why a family that has subscribed finds a story locked. */
export function LapseBanner() {
  const account = useAccount();
  if (!isInterrupted(account.standing)) return null;
  return (
    <Banner
      icon="alert-circle"
      tone="danger"
      message={`${planNames[account.owned.plan]}: ${stateText(account)}`}
    />
  );
}
