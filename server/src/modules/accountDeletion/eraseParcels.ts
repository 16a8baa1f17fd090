import {eq, inArray, sql, type SQL} from 'drizzle-orm';
import type {Transaction} from '../../db/client.ts';
import {disputes} from '../../db/schema/disputes.ts';
import {parcels} from '../../db/schema/parcels.ts';
import {anonymizeParcels, deleteParcelPhotos} from '../changes/anonymizeParcels.ts';

/** Keeps each statement far below the statement timeout, whatever the seller's parcel count. */
const BATCH_SIZE = 2000;

const hasNoOpenDispute = sql`not exists (
  select from ${disputes}
  where ${disputes.parcelId} = ${parcels.id} and ${disputes.closedAt} is null)`;
const hasNoHandover = sql`${parcels.pickedUpAt} is null and ${parcels.status} <> 'delivered'`;

/**
 * Erases a deleted account's parcels that match `condition`, and deletes those with no handover.
 * A parcel with an open dispute stays, with its photos, until closeDispute calls this again.
 */
export async function eraseParcels(transaction: Transaction, condition: SQL, now: Date) {
  const isUndisputed = sql`${condition} and ${hasNoOpenDispute}`;
  await anonymizeParcels(transaction, condition, now);
  await deleteParcelPhotos(transaction, isUndisputed);
  await transaction
    .update(parcels)
    .set({deletedAt: now})
    .where(sql`${isUndisputed} and ${hasNoHandover} and ${parcels.deletedAt} is null`);
}

export async function eraseSellerParcels(transaction: Transaction, sellerId: string, now: Date) {
  const rows = await transaction
    .select({id: parcels.id})
    .from(parcels)
    .where(eq(parcels.sellerId, sellerId));
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    const parcelIds = rows.slice(start, start + BATCH_SIZE).map(({id}) => id);
    await eraseParcels(transaction, inArray(parcels.id, parcelIds), now);
  }
}
