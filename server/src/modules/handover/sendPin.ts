import {randomUUID} from 'node:crypto';
import {getOnlyRow} from '../../db/client.ts';
import {pinChallenges, type PinChallenge} from '../../db/schema/handover.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {maskPhone} from '../../lib/phone.ts';
import {addSeconds} from '../../lib/time.ts';
import {recordContact} from '../contacts/contacts.ts';
import {normalizeCarrierPhone} from '../parcels/parcelFields.ts';
import {assertActionAllowed} from '../parcels/parcelRules.ts';
import {
  appendEvent,
  updateParcel,
  withLockedParcel,
  type LockedParcel,
  type ParcelReference,
} from '../parcels/parcelStore.ts';
import {recordStalledSend} from './challengeOutcomes.ts';
import {
  actionByPurpose,
  canRestart,
  getNextSendDelay,
  getRecipientPhone,
  hashPin,
  isCurrent,
  MAX_RESEND_COUNT,
  PIN_LIFETIME_SECONDS,
} from './challengeRules.ts';
import {getChallenge, listOpenChallenges, updateChallenge} from './challengeStore.ts';
import {deliverPin} from './deliverPin.ts';
import type {PinRequest, ResendRequest} from './handoverSchemas.ts';
import {pinSms} from './handoverSms.ts';
import {reserveSend} from './hourlyLimit.ts';

interface SendDecision {
  challenge: PinChallenge;
  /** Present when a new PIN was stored. The PIN exists nowhere else. */
  smsText?: string;
}

/** Stores a new PIN, on the existing challenge with this `id` or on a new one. */
async function issuePin(
  {config, generateOtp}: Dependencies,
  locked: LockedParcel,
  target: Pick<PinChallenge, 'id' | 'purpose' | 'recipientPhone' | 'resendCount'>,
): Promise<SendDecision> {
  const {transaction, seller, parcel, now} = locked;
  const pin = generateOtp();
  const values = {
    ...target,
    parcelId: parcel.id,
    pinHash: hashPin(config, target.id, pin),
    state: 'sending' as const,
    attempts: 0,
    sendId: await reserveSend(locked),
    sentAt: now,
    expiresAt: addSeconds(now, PIN_LIFETIME_SECONDS),
  };
  const rows = await transaction
    .insert(pinChallenges)
    .values(values)
    .onConflictDoUpdate({target: pinChallenges.id, set: values})
    .returning();
  const formatSms = pinSms[target.purpose][seller.smsLanguage];
  return {
    challenge: getOnlyRow(rows),
    smsText: formatSms({pin, code: parcel.code, handle: seller.handle}),
  };
}

/** Commits the decision first, because no network call may hold the parcel's lock. */
async function commitAndDeliver(
  dependencies: Dependencies,
  reference: ParcelReference,
  decideSend: (locked: LockedParcel) => Promise<SendDecision>,
): Promise<PinChallenge> {
  const {challenge, smsText} = await withLockedParcel(dependencies, reference, decideSend);
  return smsText ? deliverPin(dependencies, reference, challenge, smsText) : challenge;
}

/** Only a pickup can lack a recipient. Filling that blank uses none of the parcel's changes. */
async function fillCarrierPhone(locked: LockedParcel, input: string | undefined): Promise<string> {
  const {transaction, seller, parcel, now} = locked;
  if (!input?.trim()) throw new ApiError('carrier_phone_required', {field: 'carrierPhone'});
  const carrierPhone = normalizeCarrierPhone(input, {
    sellerPhone: seller.phone,
    buyerPhone: parcel.buyerPhone,
  });
  await updateParcel(locked, {carrierPhone});
  await recordContact(transaction, {sellerId: seller.id, phone: carrierPhone, lastUsedAt: now});
  return carrierPhone;
}

/** Starts a challenge, retries a failed one, or returns the existing one without an SMS. */
export function sendPin(
  dependencies: Dependencies,
  reference: ParcelReference,
  {purpose, carrierPhone}: PinRequest,
): Promise<PinChallenge> {
  return commitAndDeliver(dependencies, reference, async locked => {
    const {transaction, parcel, now} = locked;
    assertActionAllowed(actionByPurpose[purpose], locked);
    const recipientPhone =
      getRecipientPhone(parcel, purpose) ?? (await fillCarrierPhone(locked, carrierPhone));

    const openChallenges = await listOpenChallenges(locked, purpose);
    const storedChallenge = openChallenges.find(challenge => isCurrent(challenge, parcel));
    if (storedChallenge) {
      const challenge = await recordStalledSend(locked, storedChallenge);
      if (challenge.state === 'failed') return issuePin(dependencies, locked, challenge);
      if (!canRestart(challenge, now)) return {challenge};
      await updateChallenge(transaction, challenge, {state: 'expired', closedAt: now});
    }
    const target = {id: randomUUID(), purpose, recipientPhone, resendCount: 0};
    return issuePin(dependencies, locked, target);
  });
}

function assertResendAllowed(challenge: PinChallenge, now: Date): void {
  const retryAfterSeconds = getNextSendDelay(challenge, now);
  if (challenge.resendCount === MAX_RESEND_COUNT) {
    throw new ApiError('pin_resend_limit_reached', {retryAfterSeconds});
  }
  if (retryAfterSeconds > 0) throw new ApiError('pin_resend_too_early', {retryAfterSeconds});
}

/** Replaces the PIN. After a failed SMS it is a retry, which uses no resend. */
export function resendPin(
  dependencies: Dependencies,
  reference: ParcelReference,
  {challengeId, resendNumber}: ResendRequest,
): Promise<PinChallenge> {
  return commitAndDeliver(dependencies, reference, async locked => {
    const storedChallenge = await getChallenge(locked, challengeId);
    const {purpose, recipientPhone} = storedChallenge;
    assertActionAllowed(actionByPurpose[purpose], locked);
    if (!isCurrent(storedChallenge, locked.parcel)) throw new ApiError('pin_not_active');

    const challenge = await recordStalledSend(locked, storedChallenge);
    if (challenge.state === 'failed') return issuePin(dependencies, locked, challenge);
    if (resendNumber !== undefined && resendNumber <= challenge.resendCount) return {challenge};

    assertResendAllowed(challenge, locked.now);
    const resendCount = challenge.resendCount + 1;
    await appendEvent(locked, {
      type: 'pin_resent',
      actorPhoneMasked: maskPhone(recipientPhone),
      data: {purpose, resendNumber: resendCount},
    });
    return issuePin(dependencies, locked, {...challenge, resendCount});
  });
}
