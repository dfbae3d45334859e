import type { Clock } from '@/services/clock';
import { SECOND } from './numbers';

export const HOST_TIMEOUT_MS = 10 * SECOND;

/**
 * Runs a request that is given up when the host stays silent too long or `cancel` fires.
 * It settles then even if the request itself never does. `alive` restarts the wait.
 */
export async function withDeadline<T>(
  clock: Clock,
  cancel: AbortSignal,
  request: (signal: AbortSignal, alive: () => void) => Promise<T>,
): Promise<T> {
  if (cancel.aborted) throw new Error('The request was cancelled');
  const controller = new AbortController();
  const abort = () => controller.abort();
  let stopWaiting = clock.after(HOST_TIMEOUT_MS, abort);
  const alive = () => {
    stopWaiting();
    stopWaiting = clock.after(HOST_TIMEOUT_MS, abort);
  };
  cancel.addEventListener('abort', abort);
  try {
    return await new Promise<T>((resolve, reject) => {
      controller.signal.addEventListener('abort', () => reject(new Error('No answer in time')));
      request(controller.signal, alive).then(resolve, reject);
    });
  } catch (error) {
    abort();
    throw error;
  } finally {
    stopWaiting();
    cancel.removeEventListener('abort', abort);
  }
}
