import type {EventType, ParcelDetail, ParcelEvent, PinPurpose} from '../../services/generatedApi';

export const PURPOSES: PinPurpose[] = ['pickup', 'carrier_change', 'collection'];

export function isHandoverAvailable(parcel: ParcelDetail, purpose: PinPurpose): boolean {
  return parcel.availableActions.includes(`confirm_${purpose}`);
}

export function getRecipientPhone(parcel: ParcelDetail, purpose: PinPurpose): string | null {
  return {
    pickup: parcel.carrierPhone,
    carrier_change: parcel.pendingCarrierPhone,
    collection: parcel.buyerPhone,
  }[purpose];
}

const RECIPIENT_EVENT_TYPES: EventType[] = [
  'carrier_changed',
  'carrier_change_started',
  'buyer_phone_changed',
];

export function countRecipientChanges({events}: ParcelDetail): number {
  return events.filter(({type}) => RECIPIENT_EVENT_TYPES.includes(type)).length;
}

/** Returns undefined for an event that no PIN confirmed. */
export function getEventPurpose({type, data}: ParcelEvent): PinPurpose | undefined {
  if (type === 'pickup_confirmed') return 'pickup';
  if (type === 'collection_confirmed') return 'collection';
  return type === 'carrier_changed' && data.isHandover ? 'carrier_change' : undefined;
}
