import type {ParcelEvent} from '../../db/schema/parcels.ts';
import {formatDate} from '../../lib/dates.ts';
import {getLocalMidnight} from '../../lib/time.ts';
import {getDisplayEventType} from '../parcels/displayTypes.ts';
import {parcelTexts} from '../parcels/parcelTexts.ts';
import type {Proof} from './proof.ts';

export function getEventTitle({language}: Proof, event: ParcelEvent): string {
  return parcelTexts[language].events[
    getDisplayEventType(event.type, event.data.condition ?? null)
  ];
}

function describeActor({texts}: Proof, {type, actorPhoneMasked, photoKeys}: ParcelEvent) {
  if (!actorPhoneMasked) return undefined;
  if (photoKeys.length > 0) return texts.facts.formatPinRecipient(actorPhoneMasked);
  return ['cancel_confirmed', 'cancel_denied', 'dispute_opened', 'problem_reported'].includes(type)
    ? texts.facts.formatSender(actorPhoneMasked)
    : texts.facts.formatPhone(actorPhoneMasked);
}

function describeChange({texts, language}: Proof, {type, data}: ParcelEvent) {
  const [oldValue, newValue] = [data.oldValue, data.newValue].map(value =>
    value && type === 'eta_changed' ? formatDate(getLocalMidnight(value), language) : value,
  );
  if (!newValue) return undefined;
  return oldValue
    ? texts.facts.formatChange(oldValue, newValue)
    : texts.facts.formatNewValue(newValue);
}

/** The event's recorded values, except its note, as short phrases. */
export function listEventFacts(proof: Proof, event: ParcelEvent): string[] {
  const {texts, photos} = proof;
  const {purpose, outcome, reason, attemptNumber, resendNumber, waybillNumber} = event.data;
  const party = event.data.openedBy ?? event.data.reportedBy;
  const photoPositions = photos.filter(photo => photo.event === event).map(photo => photo.position);
  return [
    purpose && texts.purposes[purpose],
    party && texts.openedBy[party],
    outcome && texts.outcomes[outcome],
    reason && texts.noShowReasons[reason],
    describeChange(proof, event),
    describeActor(proof, event),
    attemptNumber && texts.facts.formatAttempt(attemptNumber),
    resendNumber && texts.facts.formatResend(resendNumber),
    waybillNumber && `${texts.details.waybill} ${waybillNumber}`,
    photoPositions.length > 0 && texts.facts.formatPhotos(photoPositions),
  ].filter(fact => typeof fact === 'string');
}
