import {and, eq, isNotNull} from 'drizzle-orm';
import {parcels} from '../../db/schema/parcels.ts';
import type {Dependencies} from '../../dependencies.ts';
import {assertActionAllowed} from '../parcels/parcelRules.ts';
import {lockParcel, updateParcel, type ParcelReference} from '../parcels/parcelStore.ts';
import {lockSeller} from '../sellers/sellerQueries.ts';
import {anonymizeParcels, deleteParcelPhotos} from './anonymizeParcels.ts';

/** The row stays, so that its id and code remain reserved. No quota is refunded. */
export function deleteParcel(dependencies: Dependencies, reference: ParcelReference) {
  const {sellerId, parcelId} = reference;
  return dependencies.database.transaction(async transaction => {
    await lockSeller(transaction, sellerId);
    const deletedCount = await transaction.$count(
      parcels,
      and(eq(parcels.id, parcelId), eq(parcels.sellerId, sellerId), isNotNull(parcels.deletedAt)),
    );
    if (deletedCount > 0) return;

    const locked = await lockParcel(transaction, dependencies, reference);
    assertActionAllowed('delete', locked);
    await updateParcel(locked, {deletedAt: locked.now});
    await anonymizeParcels(transaction, eq(parcels.id, parcelId), locked.now);
    await deleteParcelPhotos(transaction, eq(parcels.id, parcelId));
  });
}
