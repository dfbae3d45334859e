import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { derive, type Watchable } from '@/lib/watchable';
import type { Plan } from '@/services/purchases';
import type { BuyOutcome, Premium, RestoreOutcome } from './premium';

export type VisitOutcome = BuyOutcome | RestoreOutcome;

interface Visit {
  /** Names the screen that asked, which alone shows the outcome. */
  from: string;
  isUnderWay: boolean;
  outcome: VisitOutcome | null;
  retry(): Promise<unknown>;
}

type Errand = (onLateAnswer: (outcome: VisitOutcome) => void) => Promise<VisitOutcome | null>;

/**
 * Everything that opens the store's own sheet, one at a time. How the latest ended is kept here,
 * since the gate may shut meanwhile and take the screen with it.
 */
export function createStoreVisits(
  premium: Premium,
  holdGateOpen: <T>(storeSheet: () => Promise<T>) => Promise<T>,
) {
  const latest = createStore<Visit | null>(() => null);

  // An outcome describes what was held at the time.
  const { entitlement, standing, waiting } = premium;
  derive(
    [entitlement, standing, waiting],
    () => [entitlement.getState().plan, standing.getState(), waiting.getState().length],
    shallow,
  ).subscribe(() => latest.getState() && latest.setState({ outcome: null }));

  async function visit(from: string, errand: Errand): Promise<VisitOutcome | null> {
    if (latest.getState()?.isUnderWay) return null;
    const retry = () => visit(from, errand);
    const finish = (outcome: VisitOutcome | null) => {
      const isStillLatest = latest.getState()?.retry === retry;
      if (isStillLatest) latest.setState({ isUnderWay: false, outcome });
    };
    latest.setState({ from, isUnderWay: true, outcome: null, retry }, true);
    const outcome = await holdGateOpen(() => errand(finish)).catch(() => 'unreachable' as const);
    finish(outcome);
    return outcome;
  }

  return {
    latest: latest as Watchable<Visit | null>,
    buy: (from: string, plan: Plan) => visit(from, () => premium.buy(plan)),
    restore: (from: string) => visit(from, premium.restore),
    manage: (from: string) => visit(from, () => premium.manage().then(() => null)),
  };
}
