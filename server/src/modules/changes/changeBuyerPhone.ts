import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {maskPhone} from '../../lib/phone.ts';
import {getParcelUrl} from '../../lib/publicUrls.ts';
import {recordContact} from '../contacts/contacts.ts';
import {voidChallenges} from '../handover/challengeStore.ts';
import {normalizeBuyerPhone} from '../parcels/parcelFields.ts';
import {assertActionAllowed, type ParcelState} from '../parcels/parcelRules.ts';
import {
  appendEvent,
  withLockedParcel,
  type LockedParcel,
  type ParcelReference,
} from '../parcels/parcelStore.ts';
import {queueSms} from '../sms/smsQueue.ts';
import {buyerPhoneSms} from './buyerPhoneSms.ts';

function queueNotice(
  {config}: Dependencies,
  {transaction, seller, parcel}: LockedParcel,
  template: keyof typeof buyerPhoneSms,
  phone: string,
): Promise<void> {
  const text = buyerPhoneSms[template][seller.smsLanguage]({
    handle: seller.handle,
    code: parcel.code,
    url: getParcelUrl(config, parcel.code),
    replyNumber: config.SMS_REPLY_NUMBER,
  });
  return queueSms(transaction, {sellerId: seller.id, phone, text});
}

export function changeBuyerPhone(
  dependencies: Dependencies,
  reference: ParcelReference,
  input: {buyerPhone: string},
): Promise<ParcelState> {
  return withLockedParcel(dependencies, reference, async locked => {
    const {transaction, seller, parcel, now} = locked;
    const phone = normalizeBuyerPhone(input.buyerPhone, seller.phone);
    if (phone === parcel.buyerPhone) return locked;
    assertActionAllowed('change_buyer_phone', locked);
    if (phone === parcel.carrierPhone || phone === parcel.pendingCarrierPhone) {
      throw new ApiError('carrier_is_buyer', {field: 'buyerPhone'});
    }

    await recordContact(transaction, {sellerId: seller.id, phone, lastUsedAt: now});
    await queueNotice(dependencies, locked, 'previousBuyer', parcel.buyerPhone);
    await queueNotice(dependencies, locked, 'newBuyer', phone);
    return appendEvent(
      await voidChallenges(locked, 'collection'),
      {
        type: 'buyer_phone_changed',
        data: {oldValue: maskPhone(parcel.buyerPhone), newValue: maskPhone(phone)},
      },
      {buyerPhone: phone, previousBuyerPhone: parcel.buyerPhone},
    );
  });
}
