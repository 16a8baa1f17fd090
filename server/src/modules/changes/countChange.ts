import type {Parcel} from '../../db/schema/parcels.ts';

/** Returns the incremented counter, or no property when the change only fills a blank. */
export function countChange(parcel: Parcel, oldValue: string | null): {changeCount?: number} {
  return oldValue === null ? {} : {changeCount: parcel.changeCount + 1};
}
