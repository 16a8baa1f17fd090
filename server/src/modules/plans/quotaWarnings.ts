import type {Transaction} from '../../db/client.ts';
import type {Seller} from '../../db/schema/sellers.ts';
import {createNotification} from '../inbox/createNotification.ts';
import {getActivePlan, getQuota} from './planRules.ts';

const WARNING_PERCENT = 80;

/** The used parcel count that raises a warning. On the free plan it leaves one parcel. */
export function getWarningThreshold(limit: number): number {
  return Math.floor((limit * WARNING_PERCENT) / 100);
}

/** Call once per registration, with `seller` as stored after the parcel was counted. */
export async function notifyQuotaUsage(
  transaction: Transaction,
  seller: Seller,
  now: Date,
): Promise<void> {
  const {limit, used, remaining, resetDate} = getQuota(seller, now);
  if (remaining > 0 && used !== getWarningThreshold(limit)) return;
  await createNotification(transaction, {
    sellerId: seller.id,
    kind: remaining === 0 ? 'quota_reached' : 'quota_warning',
    data: {
      plan: getActivePlan(seller, now),
      remainingCount: remaining,
      date: resetDate ?? undefined,
    },
    createdAt: now,
  });
}
