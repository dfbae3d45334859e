import type { StoreApi } from 'zustand/vanilla';
import type { Plan } from '@/services/purchases';

export interface Switches {
  /** The real API, or the fake host with its small fixed catalog. */
  catalog: 'api' | 'fixed';
  host: 'healthy' | 'slow' | 'hanging' | 'error' | 'offline';
  store: 'healthy' | 'failing' | 'unreachable';
  /** What the store account holds. */
  subscription: Exclude<Plan, 'lifetime'> | null;
  lifetime: 'none' | 'bought' | 'shared';
  clockOffsetMs: number;
  /** Runs listening time, and the sound with it, faster. */
  speed: number;
  isDiskFull: boolean;
}

export type Switchboard = Pick<StoreApi<Switches>, 'getState' | 'setState' | 'subscribe'>;

export const defaultSwitches: Switches = {
  catalog: 'api',
  host: 'healthy',
  store: 'healthy',
  subscription: null,
  lifetime: 'none',
  clockOffsetMs: 0,
  speed: 1,
  isDiskFull: false,
};
