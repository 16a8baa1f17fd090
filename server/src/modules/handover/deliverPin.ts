import type {PinChallenge} from '../../db/schema/handover.ts';
import type {Dependencies} from '../../dependencies.ts';
import {SmsRefusedError} from '../../gateways/smsSender.ts';
import {lockParcel, type ParcelReference} from '../parcels/parcelStore.ts';
import {recordSmsAcceptance, recordSmsFailure} from './challengeOutcomes.ts';
import {SMS_TIMEOUT_SECONDS} from './challengeRules.ts';
import {getChallenge} from './challengeStore.ts';
import {releaseSend} from './hourlyLimit.ts';

/** Resolves to `unknown` when the SMS may have been sent, as after a timeout. */
async function trySendSms(
  {smsSender, logger}: Dependencies,
  {id, recipientPhone}: PinChallenge,
  text: string,
): Promise<'accepted' | 'refused' | 'unknown'> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`SmsSender.send timed out after ${SMS_TIMEOUT_SECONDS} s.`)),
      SMS_TIMEOUT_SECONDS * 1000,
    );
  });
  try {
    await Promise.race([smsSender.send(recipientPhone, text), timeout]);
    return 'accepted';
  } catch (err) {
    logger.warn({err, challengeId: id}, 'SMS gateway did not accept a PIN');
    return err instanceof SmsRefusedError ? 'refused' : 'unknown';
  } finally {
    clearTimeout(timer);
  }
}

/** Sends the SMS of a committed challenge, then stores the result in a second transaction. */
export async function deliverPin(
  dependencies: Dependencies,
  reference: ParcelReference,
  issuedChallenge: PinChallenge,
  text: string,
): Promise<PinChallenge> {
  const result = await trySendSms(dependencies, issuedChallenge, text);
  return dependencies.database.transaction(async transaction => {
    const locked = await lockParcel(transaction, dependencies, reference);
    const challenge = await getChallenge(locked, issuedChallenge.id);
    if (result === 'refused') await releaseSend(transaction, issuedChallenge.sendId);
    // While the gateway was answering, the PIN may have been voided or replaced.
    if (challenge.state !== 'sending' || challenge.sendId !== issuedChallenge.sendId) {
      return challenge;
    }
    return result === 'accepted'
      ? recordSmsAcceptance(locked, challenge)
      : recordSmsFailure(locked, challenge);
  });
}
