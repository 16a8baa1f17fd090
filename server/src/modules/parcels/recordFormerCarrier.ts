import {formerCarriers} from '../../db/schema/formerCarriers.ts';
import type {LockedParcel} from './parcelStore.ts';

/** Call before `parcel.carrierPhone` is replaced. */
export async function recordFormerCarrier({transaction, parcel}: LockedParcel): Promise<void> {
  if (!parcel.carrierPhone) return;
  await transaction
    .insert(formerCarriers)
    .values({phone: parcel.carrierPhone, parcelSequence: parcel.sequence, parcelId: parcel.id})
    .onConflictDoNothing();
}
