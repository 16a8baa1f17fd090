import {and, eq} from 'drizzle-orm';
import {pinAttempts, type PinChallenge} from '../../db/schema/handover.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {maskPhone} from '../../lib/phone.ts';
import {isSameSecret} from '../../lib/secrets.ts';
import {assertMediaAttachable, attachMedia} from '../media/attachMedia.ts';
import {assertActionAllowed, type ParcelState} from '../parcels/parcelRules.ts';
import {
  appendEvent,
  withLockedParcel,
  type LockedParcel,
  type ParcelReference,
} from '../parcels/parcelStore.ts';
import {
  actionByPurpose,
  getChallengeState,
  hashPin,
  isCurrent,
  MAX_ATTEMPT_COUNT,
} from './challengeRules.ts';
import {getChallenge, updateChallenge, voidChallenges} from './challengeStore.ts';
import type {Confirmation} from './handoverSchemas.ts';
import {parseHandover, recordHandover} from './recordHandover.ts';

function createWrongPinError(attemptsLeft: number): ApiError {
  return new ApiError(attemptsLeft > 0 ? 'pin_wrong' : 'pin_locked', {field: 'pin', attemptsLeft});
}

function assertAttemptAllowed(locked: LockedParcel, challenge: PinChallenge): void {
  assertActionAllowed(actionByPurpose[challenge.purpose], locked);
  if (!isCurrent(challenge, locked.parcel)) throw new ApiError('pin_not_active');
  const state = getChallengeState(challenge, locked.now);
  if (state === 'locked') throw createWrongPinError(0);
  if (state === 'expired') throw new ApiError('pin_expired', {field: 'pin'});
  // A retry after a failed SMS resets the attempts, so a PIN that is still `sending` takes none.
  if (state !== 'sent') throw new ApiError('pin_not_active');
}

async function recordWrongPin(locked: LockedParcel, challenge: PinChallenge, attemptId: string) {
  const {transaction} = locked;
  const attempts = challenge.attempts + 1;
  const attemptsLeft = MAX_ATTEMPT_COUNT - attempts;
  await transaction
    .insert(pinAttempts)
    .values({challengeId: challenge.id, attemptId, attemptsLeft});
  await updateChallenge(transaction, challenge, {
    attempts,
    state: attemptsLeft > 0 ? 'sent' : 'locked',
  });
  await appendEvent(locked, {
    type: 'pin_wrong',
    actorPhoneMasked: maskPhone(challenge.recipientPhone),
    data: {purpose: challenge.purpose, attemptNumber: attempts},
  });
  return createWrongPinError(attemptsLeft);
}

/** Returns the error of a wrong PIN instead of throwing it, so that the attempt commits. */
async function attemptPin(
  {config}: Dependencies,
  locked: LockedParcel,
  confirmation: Confirmation,
): Promise<ParcelState | ApiError> {
  const {transaction, parcel, now} = locked;
  const {challengeId, attemptId, pin, photoKeys} = confirmation;
  const challenge = await getChallenge(locked, challengeId);
  const [firstResult] = await transaction
    .select()
    .from(pinAttempts)
    .where(and(eq(pinAttempts.challengeId, challengeId), eq(pinAttempts.attemptId, attemptId)));
  if (firstResult) {
    const {attemptsLeft} = firstResult;
    return attemptsLeft === null ? locked : createWrongPinError(attemptsLeft);
  }

  // Every other refusal precedes the comparison, so it costs no attempt and reveals nothing.
  assertAttemptAllowed(locked, challenge);
  const handover = parseHandover(challenge, confirmation);
  const attachment = {sellerId: parcel.sellerId, parcelId: parcel.id, keys: photoKeys, now};
  await assertMediaAttachable(transaction, attachment);
  if (!isSameSecret(hashPin(config, challengeId, pin), challenge.pinHash)) {
    return recordWrongPin(locked, challenge, attemptId);
  }

  await transaction.insert(pinAttempts).values({challengeId, attemptId});
  await updateChallenge(transaction, challenge, {state: 'verified', closedAt: now});
  await attachMedia(transaction, attachment);
  // Custody moves, so a PIN that was sent for a handover from the previous holder is obsolete.
  return recordHandover(config, await voidChallenges(locked), handover);
}

export async function confirmPin(
  dependencies: Dependencies,
  reference: ParcelReference,
  confirmation: Confirmation,
): Promise<ParcelState> {
  const result = await withLockedParcel(dependencies, reference, locked =>
    attemptPin(dependencies, locked, confirmation),
  );
  if (result instanceof ApiError) throw result;
  return result;
}
