import type { StoreBilling } from '../../../modules/store-billing';
import type { Clock } from '../clock';
import { storeAnswer } from '../purchases';
import { grantsAccess, type Holding, holdingsOf } from './ownership';

export interface StoreNeeds {
  isOnline(): boolean | Promise<boolean>;
  clock: Clock;
}

/** Rejects when the store can't tell what is held. */
export async function readHoldings(billing: StoreBilling, needs: StoreNeeds): Promise<Holding[]> {
  const wasOnline = await needs.isOnline();
  const purchases = await storeAnswer(needs.clock, billing.getPurchases());
  const holdings = holdingsOf(purchases, needs.clock.now());
  const granting = holdings.filter(grantsAccess);

  for (const { token } of granting.filter(({ acknowledged }) => !acknowledged)) {
    // Google refunds after three days without this. Access doesn't wait, and the next read retries.
    billing.acknowledge(token).catch(() => undefined);
  }

  if (granting.length === 0 && !(wasOnline && (await needs.isOnline()))) {
    throw new Error('The store cannot confirm purchases while offline.');
  }
  return holdings;
}

/** When sign-in fails or is cancelled, a purchase already on the device still counts. */
export async function restoreHoldings(
  billing: StoreBilling,
  needs: StoreNeeds,
): Promise<Holding[]> {
  try {
    await billing.syncPurchases();
  } catch (syncError) {
    const onDevice = await readHoldings(billing, needs);
    if (onDevice.some(grantsAccess)) return onDevice;
    throw syncError;
  }
  return readHoldings(billing, needs);
}
