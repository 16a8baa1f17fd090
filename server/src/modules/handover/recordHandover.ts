import type {Config} from '../../config.ts';
import type {PinChallenge} from '../../db/schema/handover.ts';
import type {Condition} from '../../db/schema/parcels.ts';
import {ApiError} from '../../errors.ts';
import {maskPhone} from '../../lib/phone.ts';
import {getParcelUrl} from '../../lib/publicUrls.ts';
import {cleanMultilineText, cleanOptionalText} from '../../lib/text.ts';
import {appendEvent, type LockedParcel, type NewEvent} from '../parcels/parcelStore.ts';
import {recordFormerCarrier} from '../parcels/recordFormerCarrier.ts';
import {recordDelivery} from '../sellers/recordDelivery.ts';
import {queueSms} from '../sms/smsQueue.ts';
import type {Confirmation} from './handoverSchemas.ts';
import {collectionSms, pickupSms} from './handoverSms.ts';

type Evidence = Pick<NewEvent, 'actorPhoneMasked' | 'photoKeys'> & {recipientPhone: string};
type CarrierHandover = Evidence & {purpose: 'pickup' | 'carrier_change'; waybillNumber?: string};
type Collection = Evidence & {purpose: 'collection'; condition: Condition; note?: string};
export type Handover = CarrierHandover | Collection;

/** Returns the cleaned fields that the challenge's purpose takes, or throws if one is missing. */
export function parseHandover(
  {purpose, recipientPhone}: PinChallenge,
  {photoKeys, waybillNumber, condition, note = ''}: Confirmation,
): Handover {
  const evidence = {recipientPhone, actorPhoneMasked: maskPhone(recipientPhone), photoKeys};
  if (purpose !== 'collection') {
    return {...evidence, purpose, waybillNumber: cleanOptionalText(waybillNumber) ?? undefined};
  }
  if (!condition) throw new ApiError('condition_required', {field: 'condition'});
  const cleanNote = cleanMultilineText(note) || undefined;
  if (condition === 'damaged' && !cleanNote) throw new ApiError('note_required', {field: 'note'});
  return {...evidence, purpose, condition, note: cleanNote};
}

function queueBuyerSms({transaction, parcel}: LockedParcel, text: string): Promise<void> {
  return queueSms(transaction, {sellerId: parcel.sellerId, phone: parcel.buyerPhone, text});
}

async function recordPickup(config: Config, locked: LockedParcel, handover: CarrierHandover) {
  const {seller, parcel, now} = locked;
  const {actorPhoneMasked, photoKeys, waybillNumber} = handover;
  const {code} = parcel;
  await queueBuyerSms(
    locked,
    pickupSms[seller.smsLanguage]({handle: seller.handle, code, url: getParcelUrl(config, code)}),
  );
  return appendEvent(
    locked,
    {type: 'pickup_confirmed', actorPhoneMasked, photoKeys, data: {waybillNumber}},
    {status: 'in_transit', pickedUpAt: now, waybillNumber},
  );
}

async function recordCarrierChange(locked: LockedParcel, handover: CarrierHandover) {
  const {carrierPhone} = locked.parcel;
  const {recipientPhone, actorPhoneMasked, photoKeys, waybillNumber} = handover;
  const changeCount = locked.parcel.changeCount + 1;
  const data = {
    isHandover: true,
    oldValue: carrierPhone ? maskPhone(carrierPhone) : undefined,
    newValue: maskPhone(recipientPhone),
    changeCount,
    waybillNumber,
  };
  await recordFormerCarrier(locked);
  return appendEvent(
    locked,
    {type: 'carrier_changed', actorPhoneMasked, photoKeys, data},
    {
      carrierPhone: recipientPhone,
      pendingCarrierPhone: null,
      changeCount,
      // The previous carrier's waybill remains in that carrier's event.
      waybillNumber: waybillNumber ?? null,
    },
  );
}

async function recordCollection(config: Config, locked: LockedParcel, handover: Collection) {
  const {actorPhoneMasked, photoKeys, condition, note} = handover;
  const delivered = await appendEvent(
    locked,
    {type: 'collection_confirmed', actorPhoneMasked, photoKeys, data: {condition, note}},
    {status: 'delivered', condition},
  );
  const {transaction, seller, parcel, now} = delivered;
  await recordDelivery(transaction, seller, parcel, now);
  await queueBuyerSms(
    delivered,
    collectionSms[seller.smsLanguage]({
      handle: seller.handle,
      code: parcel.code,
      condition,
      replyNumber: config.SMS_REPLY_NUMBER,
    }),
  );
  return delivered;
}

/** Moves custody to the recipient of a verified PIN. */
export function recordHandover(
  config: Config,
  locked: LockedParcel,
  handover: Handover,
): Promise<LockedParcel> {
  switch (handover.purpose) {
    case 'pickup':
      return recordPickup(config, locked, handover);
    case 'carrier_change':
      return recordCarrierChange(locked, handover);
    case 'collection':
      return recordCollection(config, locked, handover);
  }
}
