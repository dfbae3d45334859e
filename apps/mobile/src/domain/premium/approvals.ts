import * as z from 'zod/mini';
import { shallow } from 'zustand/vanilla/shallow';
import { DAY } from '@/lib/numbers';
import { derive, type Watchable } from '@/lib/watchable';
import type { Clock } from '@/services/clock';
import { type Plan, plans, type StoreEntitlement } from '@/services/purchases';
import { defineRecord } from '@/storage/record-kind';
import type { Records } from '@/storage/records';

/** An Ask to Buy request lasts this long, and Apple says nothing when it ends or is declined. */
const REMEMBERED_MS = DAY;

const requestSchema = z.object({ plan: z.enum(plans), notedAt: z.number(), isListed: z.boolean() });

/** A purchase that awaits approval. `isListed`: the store itself goes on saying so. */
export type PurchaseRequest = z.infer<typeof requestSchema>;

const requestsRecord = defineRecord({
  key: 'purchase-requests',
  owner: 'device',
  schema: z.array(requestSchema),
});

export function createApprovals(clock: Clock, records: Records, now: Watchable<number>) {
  const requests = records.cell(requestsRecord, []);
  const recent = () =>
    requests.getState().filter(({ notedAt }) => Math.abs(clock.now() - notedAt) < REMEMBERED_MS);

  return {
    waiting: derive([requests, now], recent, shallow),

    noteRequest(plan: Plan) {
      const others = recent().filter((request) => request.plan !== plan);
      void requests.save([...others, { plan, notedAt: clock.now(), isListed: false }]);
    },

    noteAnswer({ plan: held, subscription, pending }: StoreEntitlement) {
      const accountedFor = [held, subscription, ...pending];
      const left = [
        ...recent().filter(({ plan, isListed }) => !isListed && !accountedFor.includes(plan)),
        ...pending.map((plan) => ({ plan, notedAt: clock.now(), isListed: true })),
      ];
      if (left.length > 0) void requests.save(left);
      else if (requests.getState().length > 0) void requests.clear();
    },
  };
}
