import {and, eq, lt, lte, ne, notInArray, or} from 'drizzle-orm';
import {cancelRequests} from '../../db/schema/cancellation.ts';
import {parcels} from '../../db/schema/parcels.ts';
import type {Dependencies} from '../../dependencies.ts';
import {maskPhone} from '../../lib/phone.ts';
import {processRows} from '../../lib/processRows.ts';
import {addSeconds, DAY_SECONDS} from '../../lib/time.ts';
import {createNotification} from '../inbox/createNotification.ts';
import {isOpen, openStatuses} from '../parcels/parcelRules.ts';
import {appendEvent} from '../parcels/parcelStore.ts';
import {lockRequest, updateRequest, type LockedRequest} from './lockedRequest.ts';

/** A late reply is explained during this period. After it, the reply code is free again. */
export const REQUEST_RETENTION_SECONDS = 30 * DAY_SECONDS;

/** Ends an open request with its event and the seller's notification. */
export async function recordOutcome(
  locked: LockedRequest,
  outcome: 'confirmed' | 'denied' | 'expired',
): Promise<LockedRequest> {
  const {transaction, seller, parcel, request, now} = locked;
  const type = `cancel_${outcome}` as const;
  const updated = await appendEvent(
    locked,
    {type, actorPhoneMasked: outcome === 'expired' ? null : maskPhone(request.buyerPhone)},
    {cancelRequestExpiresAt: null, status: outcome === 'confirmed' ? 'cancelled' : parcel.status},
  );
  await createNotification(transaction, {
    sellerId: seller.id,
    kind: type,
    data: {parcelCode: parcel.code},
    targetParcelId: parcel.id,
    createdAt: now,
  });
  return updateRequest({...updated, request}, {state: outcome});
}

/** Ends a request that is past its expiry or whose parcel is final. Leaves any other unchanged. */
export async function closeRequestIfStale(locked: LockedRequest): Promise<LockedRequest> {
  const {parcel, request, now} = locked;
  if (request.state !== 'awaiting_buyer') return locked;
  if (!isOpen(parcel)) return updateRequest(locked, {state: 'closed'});
  return request.expiresAt <= now ? recordOutcome(locked, 'expired') : locked;
}

export async function closeStaleCancelRequests(dependencies: Dependencies): Promise<void> {
  const {database, clock} = dependencies;
  const staleRequests = await database
    .select({id: cancelRequests.id, sellerId: cancelRequests.sellerId})
    .from(cancelRequests)
    .innerJoin(parcels, eq(parcels.id, cancelRequests.parcelId))
    .where(
      and(
        eq(cancelRequests.state, 'awaiting_buyer'),
        or(lte(cancelRequests.expiresAt, clock.now()), notInArray(parcels.status, openStatuses)),
      ),
    );
  await processRows(staleRequests, request =>
    database.transaction(async transaction => {
      const locked = await lockRequest(transaction, dependencies, request);
      if (locked) await closeRequestIfStale(locked);
    }),
  );
}

export async function deleteOldCancelRequests({database, clock}: Dependencies): Promise<void> {
  const cutoff = addSeconds(clock.now(), -REQUEST_RETENTION_SECONDS);
  await database
    .delete(cancelRequests)
    .where(and(lt(cancelRequests.expiresAt, cutoff), ne(cancelRequests.state, 'awaiting_buyer')));
}
