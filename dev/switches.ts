import type { StoreApi } from 'zustand/vanilla';
import type { Plan } from '@/services/purchases';

export interface Switches {
  /** The real API, or the fake host with its small fixed catalog. */
  catalog: 'api' | 'fixed';
  host: 'healthy' | 'slow' | 'hanging' | 'error' | 'offline';
  /** With `pending`, a purchase awaits approval. */
  store: 'healthy' | 'pending' | 'failing' | 'hanging' | 'unreachable';
  /** What the store account holds. */
  subscription: Exclude<Plan, 'lifetime'> | null;
  isOnHold: boolean;
  lifetime: 'none' | 'bought' | 'shared';
  pendingPlan: Plan | null;
  clockOffsetMs: number;
  /** Runs listening time, and the sound with it, faster. */
  speed: number;
  isDiskFull: boolean;
  isOnMobileData: boolean;
}

export type Switchboard = Pick<StoreApi<Switches>, 'getState' | 'setState' | 'subscribe'>;

export const defaultSwitches: Switches = {
  catalog: 'api',
  host: 'healthy',
  store: 'healthy',
  subscription: null,
  isOnHold: false,
  lifetime: 'none',
  pendingPlan: null,
  clockOffsetMs: 0,
  speed: 1,
  isDiskFull: false,
  isOnMobileData: false,
};
