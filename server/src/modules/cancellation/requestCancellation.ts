import {randomInt} from 'node:crypto';
import {and, eq} from 'drizzle-orm';
import {cancelRequests, type CancelRequest} from '../../db/schema/cancellation.ts';
import type {Dependencies} from '../../dependencies.ts';
import {addSeconds, HOUR_SECONDS} from '../../lib/time.ts';
import {
  assertActionAllowed,
  hasOpenCancelRequest,
  type ParcelState,
} from '../parcels/parcelRules.ts';
import {
  appendEvent,
  withLockedParcel,
  type LockedParcel,
  type ParcelReference,
} from '../parcels/parcelStore.ts';
import {closeRequestIfStale} from './closeRequest.ts';
import {queueCancellationSms} from './lockedRequest.ts';

const REPLY_WINDOW_SECONDS = 48 * HOUR_SECONDS;
const MAX_REPLY_CODE_ATTEMPTS = 100;

async function insertRequest({transaction, parcel, now}: LockedParcel): Promise<CancelRequest> {
  for (let attempt = 0; attempt < MAX_REPLY_CODE_ATTEMPTS; attempt++) {
    const [request] = await transaction
      .insert(cancelRequests)
      .values({
        sellerId: parcel.sellerId,
        parcelId: parcel.id,
        buyerPhone: parcel.buyerPhone,
        replyCode: String(randomInt(1000, 10_000)),
        requestedAt: now,
        expiresAt: addSeconds(now, REPLY_WINDOW_SECONDS),
      })
      .onConflictDoNothing({target: [cancelRequests.buyerPhone, cancelRequests.replyCode]})
      .returning();
    if (request) return request;
  }
  throw new Error(`No unused replyCode in ${MAX_REPLY_CODE_ATTEMPTS} attempts.`);
}

/** Records an expiry that the periodic operation has not reached yet. */
async function closePreviousRequest(locked: LockedParcel): Promise<LockedParcel> {
  const [request] = await locked.transaction
    .select()
    .from(cancelRequests)
    .where(
      and(
        eq(cancelRequests.parcelId, locked.parcel.id),
        eq(cancelRequests.state, 'awaiting_buyer'),
      ),
    );
  return request ? closeRequestIfStale({...locked, request}) : locked;
}

/** While a request is open, a repeat returns the parcel and sends no SMS. */
export function requestCancellation(
  dependencies: Dependencies,
  reference: ParcelReference,
): Promise<ParcelState> {
  return withLockedParcel(dependencies, reference, async initial => {
    if (hasOpenCancelRequest(initial.parcel, initial.now)) return initial;
    assertActionAllowed('request_cancel', initial);

    const locked = await closePreviousRequest(initial);
    const request = await insertRequest(locked);
    await queueCancellationSms(dependencies, {...locked, request}, 'question');
    return appendEvent(
      locked,
      {type: 'cancel_requested'},
      {cancelRequestExpiresAt: request.expiresAt},
    );
  });
}
