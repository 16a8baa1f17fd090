import type {DisputeOutcome, DisputeParty} from '../../db/schema/parcels.ts';
import {ApiError, type ErrorCode, type ErrorDetails} from '../../errors.ts';
import {DAY_SECONDS, getSecondsUntil, HOUR_SECONDS, MINUTE_SECONDS} from '../../lib/time.ts';

export const outcomeLabels: Record<DisputeOutcome, string> = {
  delivery_confirmed: 'Delivery confirmed',
  not_delivered: 'Not delivered',
  damaged_in_transit: 'Damaged in transit',
  settled: 'Settled between the parties',
  inconclusive: 'Not enough evidence',
};

export const partyLabels: Record<DisputeParty, string> = {
  seller: 'Seller',
  buyer: 'Buyer',
  carrier: 'Carrier',
};

export function formatSeller(handle: string | null): string {
  return handle ? `@${handle}` : 'Deleted account';
}

export function formatAge(since: Date, now: Date): string {
  const seconds = getSecondsUntil(now, since);
  if (seconds >= 2 * DAY_SECONDS) return `${Math.floor(seconds / DAY_SECONDS)} days`;
  if (seconds >= HOUR_SECONDS) return `${Math.floor(seconds / HOUR_SECONDS)} h`;
  return `${Math.ceil(seconds / MINUTE_SECONDS)} min`;
}

export function formatWait({retryAfterSeconds = 0}: ErrorDetails): string {
  return `Try again in ${Math.ceil(retryAfterSeconds / MINUTE_SECONDS)} min.`;
}

const formErrorTexts: Partial<Record<ErrorCode, (details: ErrorDetails) => string>> = {
  text_required: ({field}) => `Enter a ${field}.`,
  text_too_long: ({maxLength}) => `Use at most ${maxLength} characters.`,
  code_wrong: ({attemptsLeft}) => `That code is wrong. Attempts left: ${attemptsLeft}.`,
  code_expired: () => 'That code has expired. Send a new one.',
  code_locked: details => `Too many wrong codes. ${formatWait(details)}`,
  code_limit_reached: details => `Too many codes were sent. ${formatWait(details)}`,
  sms_failed: () => 'The SMS could not be sent. Try again.',
};

/** Returns the status and message for an error that belongs on its form, and rethrows any other. */
export function describeFormError(error: unknown): {statusCode: number; message: string} {
  if (!(error instanceof ApiError)) throw error;
  const message = formErrorTexts[error.code]?.(error.details);
  if (!message) throw error;
  return {statusCode: error.statusCode, message};
}
