import {and, eq, isNull, lte, or} from 'drizzle-orm';
import {pinChallenges, type PinChallenge} from '../../db/schema/handover.ts';
import {parcels, type ParcelEvent, type PinPurpose} from '../../db/schema/parcels.ts';
import type {Seller} from '../../db/schema/sellers.ts';
import type {Dependencies} from '../../dependencies.ts';
import {maskPhone} from '../../lib/phone.ts';
import {processRows} from '../../lib/processRows.ts';
import {addSeconds} from '../../lib/time.ts';
import {createNotification} from '../inbox/createNotification.ts';
import {appendEvent, lockParcel, updateParcel, type LockedParcel} from '../parcels/parcelStore.ts';
import {getChallengeState, PIN_LIFETIME_SECONDS, STALLED_SEND_SECONDS} from './challengeRules.ts';
import {getChallenge, updateChallenge} from './challengeStore.ts';

const MAX_CONSECUTIVE_FAILURE_EVENTS = 5;

function notifySeller(
  {transaction, parcel, now}: LockedParcel<Seller>,
  kind: 'sms_failed' | 'pin_expired',
  {purpose}: PinChallenge,
): Promise<void> {
  return createNotification(transaction, {
    sellerId: parcel.sellerId,
    kind,
    data: {parcelCode: parcel.code, purpose},
    targetParcelId: parcel.id,
    createdAt: now,
  });
}

export async function recordSmsAcceptance(locked: LockedParcel<Seller>, challenge: PinChallenge) {
  if (locked.parcel.hasSmsFailure) await updateParcel(locked, {hasSmsFailure: false});
  return updateChallenge(locked.transaction, challenge, {state: 'sent'});
}

function countConsecutiveFailures(events: ParcelEvent[], purpose: PinPurpose): number {
  const startIndex = events.findLastIndex(({type}) => type !== 'sms_failed') + 1;
  return events.slice(startIndex).filter(({data}) => data.purpose === purpose).length;
}

/**
 * Only the first failure of a series reaches the inbox. Retries after a refusal are unlimited, so
 * the series' events are capped.
 */
export async function recordSmsFailure(locked: LockedParcel<Seller>, challenge: PinChallenge) {
  const {purpose, recipientPhone} = challenge;
  if (!locked.parcel.hasSmsFailure) await notifySeller(locked, 'sms_failed', challenge);
  if (countConsecutiveFailures(locked.events, purpose) < MAX_CONSECUTIVE_FAILURE_EVENTS) {
    await appendEvent(
      locked,
      {type: 'sms_failed', actorPhoneMasked: maskPhone(recipientPhone), data: {purpose}},
      {hasSmsFailure: true},
    );
  } else {
    await updateParcel(locked, {hasSmsFailure: true});
  }
  return updateChallenge(locked.transaction, challenge, {state: 'failed'});
}

/** Records the failure of a send whose process was killed before it stored the result. */
export async function recordStalledSend(locked: LockedParcel<Seller>, challenge: PinChallenge) {
  const isStalled =
    challenge.state === 'sending' && getChallengeState(challenge, locked.now) === 'failed';
  return isStalled ? recordSmsFailure(locked, challenge) : challenge;
}

async function recordExpiry(locked: LockedParcel<Seller>, challenge: PinChallenge) {
  if (challenge.state !== 'sent' || getChallengeState(challenge, locked.now) !== 'expired') return;
  await updateChallenge(locked.transaction, challenge, {state: 'expired'});
  await notifySeller(locked, 'pin_expired', challenge);
}

/** Stores expired PINs and stalled sends. Each is read again under the lock, so it notifies once. */
export async function recordPinTimeouts(dependencies: Dependencies): Promise<void> {
  const {database, clock} = dependencies;
  const matchTimeout = (state: PinChallenge['state'], timeoutSeconds: number) =>
    and(
      eq(pinChallenges.state, state),
      lte(pinChallenges.sentAt, addSeconds(clock.now(), -timeoutSeconds)),
    );
  const dueChallenges = await database
    .select({challengeId: pinChallenges.id, parcelId: parcels.id, sellerId: parcels.sellerId})
    .from(pinChallenges)
    .innerJoin(parcels, eq(parcels.id, pinChallenges.parcelId))
    .where(
      and(
        or(
          matchTimeout('sent', PIN_LIFETIME_SECONDS),
          matchTimeout('sending', STALLED_SEND_SECONDS),
        ),
        isNull(parcels.anonymizedAt),
      ),
    );

  await processRows(dueChallenges, ({challengeId, ...reference}) =>
    database.transaction(async transaction => {
      const locked = await lockParcel(transaction, dependencies, reference);
      const challenge = await getChallenge(locked, challengeId);
      await recordExpiry(locked, await recordStalledSend(locked, challenge));
    }),
  );
}
