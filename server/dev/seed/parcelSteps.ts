import {randomUUID} from 'node:crypto';
import {desc, eq} from 'drizzle-orm';
import {getOnlyRow} from '../../src/db/client.ts';
import {queuedSms} from '../../src/db/schema/messages.ts';
import type {
  DisputeOutcome,
  NoShowReason,
  Parcel,
  PinPurpose,
} from '../../src/db/schema/parcels.ts';
import {ApiError} from '../../src/errors.ts';
import {addDays, HOUR_SECONDS, MINUTE_SECONDS, toLocalDate} from '../../src/lib/time.ts';
import {closeStaleCancelRequests} from '../../src/modules/cancellation/closeRequest.ts';
import {requestCancellation} from '../../src/modules/cancellation/requestCancellation.ts';
import {changeBuyerPhone} from '../../src/modules/changes/changeBuyerPhone.ts';
import {abandonCarrierChange, changeCarrier} from '../../src/modules/changes/changeCarrier.ts';
import {changeEta} from '../../src/modules/changes/changeEta.ts';
import {changeOffice} from '../../src/modules/changes/changeOffice.ts';
import {markNoShow} from '../../src/modules/changes/markNoShow.ts';
import {closeDispute} from '../../src/modules/disputes/closeDispute.ts';
import {findOpenDispute} from '../../src/modules/disputes/disputeQueries.ts';
import {openSellerDispute} from '../../src/modules/disputes/openDispute.ts';
import {recordPinTimeouts} from '../../src/modules/handover/challengeOutcomes.ts';
import {confirmPin} from '../../src/modules/handover/confirmPin.ts';
import type {Confirmation} from '../../src/modules/handover/handoverSchemas.ts';
import {resendPin, sendPin} from '../../src/modules/handover/sendPin.ts';
import type {ParcelReference} from '../../src/modules/parcels/parcelStore.ts';
import {receiveSms} from '../../src/modules/sms/receiveSms.ts';
import type {DevDependencies} from '../devDependencies.ts';
import type {ProductPictureName} from '../productPictures.ts';
import {storeSamplePhoto} from './sampleParcels.ts';

/** One action on a seeded parcel, made through the server's own operations. */
export type ParcelStep = (
  dependencies: DevDependencies,
  reference: ParcelReference,
  parcel: Parcel,
) => Promise<unknown>;

interface HandoverOptions extends Pick<Confirmation, 'condition' | 'note' | 'waybillNumber'> {
  wrongPinCount?: number;
}

export function waitHours(hourCount: number): ParcelStep {
  return async ({clock}) => clock.advance(hourCount * HOUR_SECONDS);
}

/** Requires a `generateOtp` that always returns the same digits. */
export function confirmHandover(
  purpose: PinPurpose,
  picture: ProductPictureName,
  {wrongPinCount = 0, ...fields}: HandoverOptions = {},
): ParcelStep {
  return async (dependencies, reference) => {
    const {id: challengeId} = await sendPin(dependencies, reference, {purpose});
    const photoKeys = [await storeSamplePhoto(dependencies, reference.sellerId, picture)];
    function submitPin(pin: string) {
      dependencies.clock.advance(MINUTE_SECONDS);
      const confirmation = {challengeId, attemptId: randomUUID(), pin, photoKeys, ...fields};
      return confirmPin(dependencies, reference, confirmation);
    }
    for (let attempt = 0; attempt < wrongPinCount; attempt++) {
      await submitPin('000000').catch((error: unknown) => {
        if (!(error instanceof ApiError && error.code === 'pin_wrong')) throw error;
      });
    }
    await submitPin(dependencies.generateOtp());
  };
}

export const resendPickupPin: ParcelStep = async (dependencies, reference) => {
  const {id: challengeId} = await sendPin(dependencies, reference, {purpose: 'pickup'});
  dependencies.clock.advance(2 * MINUTE_SECONDS);
  await resendPin(dependencies, reference, {challengeId});
};

export const expirePickupPin: ParcelStep = async (dependencies, reference) => {
  await sendPin(dependencies, reference, {purpose: 'pickup'});
  dependencies.clock.advance(16 * MINUTE_SECONDS);
  await recordPinTimeouts(dependencies);
};

export const failCollectionSms: ParcelStep = async (dependencies, reference, {buyerPhone}) => {
  dependencies.smsSender.failingPhones.add(buyerPhone);
  await sendPin(dependencies, reference, {purpose: 'collection'});
  dependencies.smsSender.failingPhones.delete(buyerPhone);
};

export function setCarrier(carrierPhone: string): ParcelStep {
  return (dependencies, reference) => changeCarrier(dependencies, reference, {carrierPhone});
}

export function setOffice(office: string): ParcelStep {
  return (dependencies, reference) => changeOffice(dependencies, reference, {office});
}

export function setBuyerPhone(buyerPhone: string): ParcelStep {
  return (dependencies, reference) => changeBuyerPhone(dependencies, reference, {buyerPhone});
}

export function setEtaInDays(dayCount: number): ParcelStep {
  return (dependencies, reference) => {
    const etaDate = addDays(toLocalDate(dependencies.clock.now()), dayCount);
    return changeEta(dependencies, reference, {etaDate});
  };
}

export function recordNoShow(reason: NoShowReason): ParcelStep {
  return (dependencies, reference) => markNoShow(dependencies, reference, {reason});
}

export const abandonChange: ParcelStep = abandonCarrierChange;
export const requestCancel: ParcelStep = requestCancellation;
export const expireCancelRequest: ParcelStep = closeStaleCancelRequests;

export function answerCancelRequest(answer: 'YES' | 'NO'): ParcelStep {
  return async (dependencies, _reference, {buyerPhone}) => {
    const question = getOnlyRow(
      await dependencies.database
        .select()
        .from(queuedSms)
        .where(eq(queuedSms.phone, buyerPhone))
        .orderBy(desc(queuedSms.createdAt)),
    );
    const text = `${answer} ${/YES (\d{4})/.exec(question.text)?.[1]}`;
    await receiveSms(dependencies, {id: randomUUID(), from: buyerPhone, text});
  };
}

export function reportProblem(note: string): ParcelStep {
  return (dependencies, _reference, {buyerPhone, code}) =>
    receiveSms(dependencies, {id: randomUUID(), from: buyerPhone, text: `PROBLEM ${code} ${note}`});
}

export function openDispute(reason: string): ParcelStep {
  return (dependencies, reference) => openSellerDispute(dependencies, reference, reason);
}

export function decideDispute(outcome: DisputeOutcome, note: string): ParcelStep {
  return (dependencies, {parcelId}) =>
    dependencies.database.transaction(async transaction => {
      const dispute = await findOpenDispute(transaction, parcelId);
      if (!dispute) throw new Error(`Parcel ${parcelId} has no open dispute.`);
      await closeDispute(transaction, dependencies, {disputeId: dispute.id, outcome, note});
    });
}
