import type {Config} from '../../config.ts';
import type {ChallengeState, PinChallenge} from '../../db/schema/handover.ts';
import type {Parcel, PinPurpose} from '../../db/schema/parcels.ts';
import {createKeyedHash} from '../../lib/secrets.ts';
import {addSeconds, getSecondsUntil, MINUTE_SECONDS} from '../../lib/time.ts';
import type {ParcelAction} from '../parcels/parcelRules.ts';

export const PIN_LIFETIME_SECONDS = 15 * MINUTE_SECONDS;
export const MAX_ATTEMPT_COUNT = 5;
export const MAX_RESEND_COUNT = 3;
export const SMS_TIMEOUT_SECONDS = 10;
/** A challenge still `sending` after this long belongs to a process that was killed. */
export const STALLED_SEND_SECONDS = SMS_TIMEOUT_SECONDS + 5;
const RESEND_INTERVAL_SECONDS = MINUTE_SECONDS;
const RESTART_DELAY_SECONDS = 30 * MINUTE_SECONDS;

export const actionByPurpose: Record<PinPurpose, ParcelAction> = {
  pickup: 'confirm_pickup',
  collection: 'confirm_collection',
  carrier_change: 'confirm_carrier_change',
};

export function getRecipientPhone(parcel: Parcel, purpose: PinPurpose): string | null {
  return {
    pickup: parcel.carrierPhone,
    collection: parcel.buyerPhone,
    carrier_change: parcel.pendingCarrierPhone,
  }[purpose];
}

/** False once the challenge is closed or its phone is no longer the parcel's recipient. */
export function isCurrent(challenge: PinChallenge, parcel: Parcel): boolean {
  return (
    challenge.closedAt === null &&
    challenge.recipientPhone === getRecipientPhone(parcel, challenge.purpose)
  );
}

export function hashPin(config: Config, challengeId: string, pin: string): string {
  return createKeyedHash(config.HASH_SECRET, 'pin', challengeId, pin);
}

/** Applies the timeouts that the periodic operation may not have stored yet. */
export function getChallengeState(challenge: PinChallenge, now: Date): ChallengeState {
  const {state, sentAt, expiresAt} = challenge;
  if (state === 'sending' && addSeconds(sentAt, STALLED_SEND_SECONDS) <= now) return 'failed';
  return state === 'sent' && expiresAt <= now ? 'expired' : state;
}

/** The delay until the next resend or, when all resends are used, until a new challenge. */
export function getNextSendDelay({resendCount, sentAt}: PinChallenge, now: Date): number {
  const interval = resendCount < MAX_RESEND_COUNT ? RESEND_INTERVAL_SECONDS : RESTART_DELAY_SECONDS;
  return getSecondsUntil(addSeconds(sentAt, interval), now);
}

/** The restart delay exceeds the PIN's lifetime, so a restart never replaces a usable PIN. */
export function canRestart(challenge: PinChallenge, now: Date): boolean {
  return challenge.resendCount === MAX_RESEND_COUNT && getNextSendDelay(challenge, now) === 0;
}
