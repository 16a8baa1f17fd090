import type {Dependencies} from '../../dependencies.ts';
import {maskPhone} from '../../lib/phone.ts';
import {cleanOptionalText} from '../../lib/text.ts';
import {recordContact} from '../contacts/contacts.ts';
import {voidChallenges} from '../handover/challengeStore.ts';
import {normalizeCarrierPhone} from '../parcels/parcelFields.ts';
import {assertActionAllowed, isOpen, type ParcelState} from '../parcels/parcelRules.ts';
import {appendEvent, withLockedParcel, type ParcelReference} from '../parcels/parcelStore.ts';
import {recordFormerCarrier} from '../parcels/recordFormerCarrier.ts';
import {countChange} from './countChange.ts';

/** After pickup the change stays pending, and counts only when the new carrier's PIN is confirmed. */
export function changeCarrier(
  dependencies: Dependencies,
  reference: ParcelReference,
  input: {carrierPhone: string; carrierName?: string},
): Promise<ParcelState> {
  return withLockedParcel(dependencies, reference, async locked => {
    const {transaction, seller, parcel, now} = locked;
    const phone = normalizeCarrierPhone(input.carrierPhone, {
      sellerPhone: seller.phone,
      buyerPhone: parcel.buyerPhone,
    });
    if (phone === parcel.carrierPhone || phone === parcel.pendingCarrierPhone) return locked;
    assertActionAllowed('change_carrier', locked);

    const label = cleanOptionalText(input.carrierName);
    await recordContact(transaction, {sellerId: seller.id, phone, label, lastUsedAt: now});
    const data = describeCarrierChange(parcel.carrierPhone, phone);
    if (parcel.status === 'in_transit') {
      return appendEvent(
        locked,
        {type: 'carrier_change_started', data},
        {pendingCarrierPhone: phone},
      );
    }
    await recordFormerCarrier(locked);
    const counter = countChange(parcel, parcel.carrierPhone);
    return appendEvent(
      await voidChallenges(locked, 'pickup'),
      {type: 'carrier_changed', data: {...data, ...counter}},
      {carrierPhone: phone, ...counter},
    );
  });
}

export function abandonCarrierChange(
  dependencies: Dependencies,
  reference: ParcelReference,
): Promise<ParcelState> {
  return withLockedParcel(dependencies, reference, async locked => {
    const {parcel, events} = locked;
    const lastCarrierEvent = events.findLast(({type}) => type.startsWith('carrier_change'));
    if (isOpen(parcel) && lastCarrierEvent?.type === 'carrier_change_abandoned') return locked;
    assertActionAllowed('abandon_carrier_change', locked);

    return appendEvent(
      await voidChallenges(locked, 'carrier_change'),
      {
        type: 'carrier_change_abandoned',
        data: describeCarrierChange(parcel.carrierPhone, parcel.pendingCarrierPhone),
      },
      {pendingCarrierPhone: null},
    );
  });
}

function describeCarrierChange(oldPhone: string | null, newPhone: string | null) {
  return {
    oldValue: oldPhone ? maskPhone(oldPhone) : undefined,
    newValue: newPhone ? maskPhone(newPhone) : undefined,
  };
}
