import type {Config} from '../../config.ts';
import {parcels, type Parcel} from '../../db/schema/parcels.ts';
import {maskPhone} from '../../lib/phone.ts';
import {getParcelUrl} from '../../lib/publicUrls.ts';
import {addDays, getSecondsUntil} from '../../lib/time.ts';
import {MAX_ATTEMPT_COUNT, MAX_RESEND_COUNT} from '../handover/challengeRules.ts';
import {getAttentionReason} from './attention.ts';
import {buildCustodyChain, getCustodyState} from './custody.ts';
import {hasOpenDispute, listActions, MAX_CHANGE_COUNT, type ParcelState} from './parcelRules.ts';
import type {ParcelDetail, ParcelSummary} from './parcelSchemas.ts';

export const summaryColumns = {
  id: parcels.id,
  sequence: parcels.sequence,
  code: parcels.code,
  description: parcels.description,
  photoKeys: parcels.photoKeys,
  buyerPhone: parcels.buyerPhone,
  destinationCity: parcels.destinationCity,
  mode: parcels.mode,
  status: parcels.status,
  condition: parcels.condition,
  noShowReason: parcels.noShowReason,
  pickedUpAt: parcels.pickedUpAt,
  pendingCarrierPhone: parcels.pendingCarrierPhone,
  etaDate: parcels.etaDate,
  hasSmsFailure: parcels.hasSmsFailure,
  cancelRequestExpiresAt: parcels.cancelRequestExpiresAt,
  lastEventType: parcels.lastEventType,
  lastEventAt: parcels.lastEventAt,
};

export function toParcelSummary(
  parcel: Pick<Parcel, keyof typeof summaryColumns>,
  now: Date,
): ParcelSummary {
  return {
    id: parcel.id,
    code: parcel.code,
    description: parcel.description,
    photoKeys: parcel.photoKeys,
    buyerPhoneMasked: maskPhone(parcel.buyerPhone),
    destinationCity: parcel.destinationCity,
    mode: parcel.mode,
    status: parcel.status,
    condition: parcel.condition,
    noShowReason: parcel.noShowReason,
    custodyState: getCustodyState(parcel),
    attentionReason: getAttentionReason(parcel, now),
    lastEventType: parcel.lastEventType,
    lastEventAt: parcel.lastEventAt.toISOString(),
  };
}

export function toParcelDetail(config: Config, state: ParcelState): ParcelDetail {
  const {parcel, events, now} = state;
  const {cancelRequestExpiresAt} = parcel;
  return {
    publicUrl: getParcelUrl(config, parcel.code),
    buyerPhone: parcel.buyerPhone,
    buyerName: parcel.buyerName,
    declaredValueTzs: parcel.declaredValueTzs,
    carrierPhone: parcel.carrierPhone,
    pendingCarrierPhone: parcel.pendingCarrierPhone,
    office: parcel.office,
    waybillNumber: parcel.waybillNumber,
    etaDate: parcel.etaDate,
    noShowAvailableDate: parcel.etaDate && addDays(parcel.etaDate, 1),
    changeCount: parcel.changeCount,
    changeLimit: MAX_CHANGE_COUNT,
    pinAttemptLimit: MAX_ATTEMPT_COUNT,
    pinResendLimit: MAX_RESEND_COUNT,
    cancelRequestExpiresInSeconds:
      (cancelRequestExpiresAt && getSecondsUntil(cancelRequestExpiresAt, now)) || null,
    hasOpenDispute: hasOpenDispute(events),
    custodyChain: buildCustodyChain(parcel, events),
    events: events.map(event => ({...event, at: event.at.toISOString()})),
    createdAt: parcel.createdAt.toISOString(),
    // Last, because V8 builds an object that starts with a spread many times more slowly.
    ...toParcelSummary(parcel, now),
    ...listActions(state),
  };
}
