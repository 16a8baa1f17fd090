import type {Condition, EventType, ParcelStatus} from '../../db/schema/parcels.ts';

/** A status or event type, with a delivery split by its condition. */
export type DisplayStatus = ParcelStatus | 'delivered_damaged';
export type DisplayEventType = EventType | 'collection_damaged';

export function getDisplayStatus(parcel: {
  status: ParcelStatus;
  condition: Condition | null;
}): DisplayStatus {
  return parcel.condition === 'damaged' ? 'delivered_damaged' : parcel.status;
}

export function getDisplayEventType(
  type: EventType,
  condition: Condition | null,
): DisplayEventType {
  return type === 'collection_confirmed' && condition === 'damaged' ? 'collection_damaged' : type;
}
