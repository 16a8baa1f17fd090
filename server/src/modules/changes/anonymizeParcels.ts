import {inArray, sql, type SQL} from 'drizzle-orm';
import type {Transaction} from '../../db/client.ts';
import {cancelRequests} from '../../db/schema/cancellation.ts';
import {formerCarriers} from '../../db/schema/formerCarriers.ts';
import {media} from '../../db/schema/media.ts';
import {notifications} from '../../db/schema/messages.ts';
import {events, parcels, type EventData} from '../../db/schema/parcels.ts';
import {deleteChallenges} from '../handover/challengeStore.ts';
import {deleteMedia} from '../media/deleteMedia.ts';

const PERSONAL_EVENT_KEYS: (keyof EventData)[] = ['note', 'oldValue', 'newValue', 'waybillNumber'];

function selectParcelIds(transaction: Transaction, condition: SQL) {
  return transaction.select({id: parcels.id}).from(parcels).where(condition);
}

/**
 * Erases the phones, text, PIN challenges, cancellation requests and notifications of the parcels
 * that match `condition`. Code, status, event types and times stay. Requires the seller's lock.
 */
export async function anonymizeParcels(transaction: Transaction, condition: SQL, now: Date) {
  const parcelIds = selectParcelIds(transaction, condition);
  await deleteChallenges(transaction, parcelIds);
  await transaction.delete(formerCarriers).where(inArray(formerCarriers.parcelId, parcelIds));
  await transaction.delete(cancelRequests).where(inArray(cancelRequests.parcelId, parcelIds));
  await transaction.delete(notifications).where(inArray(notifications.targetParcelId, parcelIds));
  await transaction
    .update(events)
    .set({
      actorPhoneMasked: null,
      data: sql`${events.data} - ${sql.param(PERSONAL_EVENT_KEYS)}::text[]`,
    })
    .where(inArray(events.parcelId, parcelIds));
  await transaction
    .update(parcels)
    .set({
      description: '',
      buyerPhone: '',
      buyerName: null,
      previousBuyerPhone: null,
      carrierPhone: null,
      pendingCarrierPhone: null,
      office: null,
      waybillNumber: null,
      hasSmsFailure: false,
      cancelRequestExpiresAt: null,
      anonymizedAt: now,
      updatedAt: now,
    })
    .where(condition);
}

/** Separate from anonymizeParcels, because an open dispute keeps the photos until it closes. */
export async function deleteParcelPhotos(transaction: Transaction, condition: SQL) {
  const parcelIds = selectParcelIds(transaction, condition);
  await deleteMedia(transaction, inArray(media.parcelId, parcelIds));
  await transaction.update(events).set({photoKeys: []}).where(inArray(events.parcelId, parcelIds));
  await transaction.update(parcels).set({photoKeys: []}).where(condition);
}
