import {and, eq, isNull} from 'drizzle-orm';
import {getOnlyRow, type Executor, type Transaction} from '../../db/client.ts';
import {events, parcels, type Parcel} from '../../db/schema/parcels.ts';
import type {Seller} from '../../db/schema/sellers.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {
  lockSellerRow,
  requireActive,
  requireProfile,
  updateSeller,
  type ProfiledSeller,
} from '../sellers/sellerQueries.ts';
import {isOpen, type ParcelState} from './parcelRules.ts';

export interface ParcelReference {
  sellerId: string;
  parcelId: string;
}

/** A parcel and its seller, both locked by `transaction`. */
export interface LockedParcel<Owner extends Seller = ProfiledSeller> extends ParcelState {
  transaction: Transaction;
  seller: Owner;
}

export type NewEvent = Pick<
  typeof events.$inferInsert,
  'type' | 'actorPhoneMasked' | 'photoKeys' | 'data'
>;

export function listEvents(executor: Executor, parcelId: string) {
  return executor.select().from(events).where(eq(events.parcelId, parcelId)).orderBy(events.id);
}

/** Locks the seller, who may be deleted, and then the parcel. Throws not_found for another seller's. */
export async function lockParcel(
  transaction: Transaction,
  {clock}: Pick<Dependencies, 'clock'>,
  {sellerId, parcelId}: ParcelReference,
): Promise<LockedParcel<Seller>> {
  const seller = await lockSellerRow(transaction, sellerId);
  const [parcel] = await transaction
    .select()
    .from(parcels)
    .where(and(eq(parcels.id, parcelId), eq(parcels.sellerId, sellerId), isNull(parcels.deletedAt)))
    .for('no key update');
  if (!seller || !parcel) throw new ApiError('not_found');
  // Reading the clock under the lock keeps event times in the order of the events.
  return {
    transaction,
    seller,
    parcel,
    events: await listEvents(transaction, parcelId),
    now: clock.now(),
  };
}

/** Runs `operation` in one transaction on a locked parcel of an active seller. */
export function withLockedParcel<Result>(
  dependencies: Pick<Dependencies, 'database' | 'clock'>,
  reference: ParcelReference,
  operation: (locked: LockedParcel) => Promise<Result>,
): Promise<Result> {
  return dependencies.database.transaction(async transaction => {
    const locked = await lockParcel(transaction, dependencies, reference);
    return operation({...locked, seller: requireProfile(requireActive(locked.seller))});
  });
}

const clearedAtFinalStatus = {
  pendingCarrierPhone: null,
  cancelRequestExpiresAt: null,
  hasSmsFailure: false,
};

/** Stores `changes` and the seller's status counts, and returns the new state. */
export async function updateParcel<Owner extends Seller>(
  locked: LockedParcel<Owner>,
  changes: Partial<Omit<Parcel, 'sequence'>>,
): Promise<LockedParcel<Owner>> {
  const {transaction, seller, now} = locked;
  const isFinal = !isOpen({status: changes.status ?? locked.parcel.status});
  const parcel = getOnlyRow(
    await transaction
      .update(parcels)
      .set({...changes, ...(isFinal && clearedAtFinalStatus), updatedAt: now})
      .where(eq(parcels.id, locked.parcel.id))
      .returning(),
  );
  if (parcel.status === locked.parcel.status && !parcel.deletedAt) return {...locked, parcel};

  const statusCounts = {...seller.statusCounts};
  statusCounts[locked.parcel.status] -= 1;
  if (!parcel.deletedAt) statusCounts[parcel.status] += 1;
  await updateSeller(transaction, seller.id, {statusCounts});
  return {...locked, parcel, seller: {...seller, statusCounts}};
}

/** Appends `event`, stores the `changes` that it causes, and returns the new state. */
export async function appendEvent<Owner extends Seller>(
  locked: LockedParcel<Owner>,
  event: NewEvent,
  changes: Partial<Omit<Parcel, 'sequence'>> = {},
): Promise<LockedParcel<Owner>> {
  const {transaction, parcel, now} = locked;
  const newEvents = await transaction
    .insert(events)
    .values({...event, parcelId: parcel.id, at: now})
    .returning();
  return updateParcel(
    {...locked, events: [...locked.events, ...newEvents]},
    {...changes, lastEventType: event.type, lastEventAt: now},
  );
}
