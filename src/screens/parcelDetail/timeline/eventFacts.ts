import {i18n} from '../../../i18n';
import type {ParcelDetail, ParcelEvent} from '../../../services/generatedApi';
import {formatShortDate} from '../../../utils/dates';

const MAX_LINE_LENGTH = 36;

type Fact = string | false | null | undefined;

const t = i18n.getFixedT(null, 'detail');

function describeChange({data}: ParcelEvent, formatValue = (value: string) => value): Fact {
  if (!data.newValue) return undefined;
  const newValue = formatValue(data.newValue);
  return data.oldValue
    ? t('fact.changed', {oldValue: formatValue(data.oldValue), newValue})
    : t('fact.set', {newValue});
}

function listFacts(event: ParcelEvent, parcel: ParcelDetail): Fact[] {
  const {actorPhoneMasked: phone, data} = event;
  const purpose = data.purpose && t(`purpose.${data.purpose}`);
  const waybill = data.waybillNumber && t('fact.waybill', {waybillNumber: data.waybillNumber});
  const changesUsed =
    data.changeCount !== undefined &&
    t('fact.changesUsed', {used: data.changeCount, limit: parcel.changeLimit});

  switch (event.type) {
    case 'registered':
      return [i18n.t('photoCount', {count: event.photoKeys.length})];
    case 'pickup_confirmed':
    case 'collection_confirmed':
      return [phone && t('fact.pinFrom', {phone}), waybill];
    case 'pin_wrong':
      return [
        purpose,
        t('fact.attempt', {attemptNumber: data.attemptNumber, limit: parcel.pinAttemptLimit}),
      ];
    case 'pin_resent':
      return [
        purpose,
        t('fact.resend', {resendNumber: data.resendNumber, limit: parcel.pinResendLimit}),
      ];
    case 'sms_failed':
      return [purpose, phone && t('fact.sentTo', {phone})];
    case 'cancel_requested':
      return [t('fact.sentTo', {phone: parcel.buyerPhoneMasked})];
    case 'carrier_change_started':
      return [describeChange(event)];
    case 'carrier_change_abandoned':
      return [t('fact.carrierKept')];
    case 'carrier_changed':
    case 'office_changed':
    case 'buyer_phone_changed':
      return [describeChange(event), changesUsed, waybill];
    case 'eta_changed':
      return [describeChange(event, formatShortDate)];
    case 'cancel_confirmed':
    case 'cancel_denied':
      return [phone && t('fact.replyFrom', {phone})];
    case 'cancel_expired':
      return [t('fact.noReply')];
    case 'no_show':
      return [parcel.etaDate && t('fact.expected', {day: formatShortDate(parcel.etaDate)})];
    case 'dispute_opened':
      return [data.openedBy && t(`openedBy.${data.openedBy}`), phone];
    case 'problem_reported':
      return [data.reportedBy && t(`openedBy.${data.reportedBy}`), phone];
    case 'dispute_closed':
      return [data.outcome && t(`outcome.${data.outcome}`)];
  }
}

/** Returns the text under an event's title: its facts on one line if short, else one per line. */
export function describeEventFacts(event: ParcelEvent, parcel: ParcelDetail): string {
  const facts = listFacts(event, parcel).filter(Boolean);
  const line = facts.join(' · ');
  return line.length > MAX_LINE_LENGTH ? facts.join('\n') : line;
}
