import {and, desc, eq, gt, lte} from 'drizzle-orm';
import {getOnlyRow, type Transaction} from '../../db/client.ts';
import {pinSends} from '../../db/schema/handover.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {addSeconds, getSecondsUntil, HOUR_SECONDS} from '../../lib/time.ts';
import type {LockedParcel} from '../parcels/parcelStore.ts';
import {getActivePlan, planLimits} from '../plans/planRules.ts';

/** Counts one send and returns its id. The seller's row lock serialises this across processes. */
export async function reserveSend({transaction, seller, now}: LockedParcel): Promise<number> {
  const {pinsPerHour} = planLimits[getActivePlan(seller, now)];
  const [limitingSend] = await transaction
    .select()
    .from(pinSends)
    .where(
      and(eq(pinSends.sellerId, seller.id), gt(pinSends.sentAt, addSeconds(now, -HOUR_SECONDS))),
    )
    .orderBy(desc(pinSends.sentAt))
    .offset(pinsPerHour - 1)
    .limit(1);
  if (limitingSend) {
    const retryAfterSeconds = getSecondsUntil(addSeconds(limitingSend.sentAt, HOUR_SECONDS), now);
    throw new ApiError('pin_limit_reached', {retryAfterSeconds});
  }
  const rows = await transaction
    .insert(pinSends)
    .values({sellerId: seller.id, sentAt: now})
    .returning();
  return getOnlyRow(rows).id;
}

/** Only for an SMS that was certainly not sent, so that an outage does not use up the seller's hour. */
export async function releaseSend(transaction: Transaction, sendId: number): Promise<void> {
  await transaction.delete(pinSends).where(eq(pinSends.id, sendId));
}

export async function deleteStalePinSends({database, clock}: Dependencies): Promise<void> {
  await database
    .delete(pinSends)
    .where(lte(pinSends.sentAt, addSeconds(clock.now(), -HOUR_SECONDS)));
}
