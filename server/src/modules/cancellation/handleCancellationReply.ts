import {eq} from 'drizzle-orm';
import {cancelRequests, type CancelRequest} from '../../db/schema/cancellation.ts';
import type {Dependencies} from '../../dependencies.ts';
import {voidChallenges} from '../handover/challengeStore.ts';
import type {InboundSmsHandler} from '../sms/inboundSms.ts';
import {closeRequestIfStale, recordOutcome} from './closeRequest.ts';
import {
  lockRequest,
  queueCancellationSms,
  updateRequest,
  type LockedRequest,
} from './lockedRequest.ts';
import {parseReply, type ParsedReply} from './parseReply.ts';

/** Selects the requests that a reply concerns. An answer counts only beside exactly one code. */
function matchRequests(requests: CancelRequest[], {answer, replyCodes}: ParsedReply) {
  const namedRequests = requests.filter(({replyCode}) => replyCodes.includes(replyCode));
  if (namedRequests.length > 0) {
    return {targets: namedRequests, answer: namedRequests.length === 1 ? answer : null};
  }
  const openRequests = requests.filter(({state}) => state === 'awaiting_buyer');
  const isLateAnswer = openRequests.length === 0 && answer !== null;
  return {targets: isLateAnswer ? requests.slice(-1) : openRequests, answer: null};
}

async function cancelParcel(dependencies: Dependencies, locked: LockedRequest): Promise<void> {
  const {status, carrierPhone} = locked.parcel;
  const cancelled = await recordOutcome(locked, 'confirmed');
  await voidChallenges(cancelled);
  await queueCancellationSms(dependencies, cancelled, 'confirmed');
  if (status === 'in_transit' && carrierPhone) {
    await queueCancellationSms(dependencies, cancelled, 'carrierNotice', carrierPhone);
  }
}

async function applyAnswer(
  dependencies: Dependencies,
  locked: LockedRequest,
  answer: ParsedReply['answer'],
): Promise<void> {
  const {state, isHelpSent, isLateReplyAnswered} = locked.request;
  if (state !== 'awaiting_buyer') {
    if (isLateReplyAnswered) return;
    await updateRequest(locked, {isLateReplyAnswered: true});
    await queueCancellationSms(dependencies, locked, 'lateReply');
  } else if (answer === 'yes') {
    await cancelParcel(dependencies, locked);
  } else if (answer === 'no') {
    await recordOutcome(locked, 'denied');
    await queueCancellationSms(dependencies, locked, 'denied');
  } else if (!isHelpSent) {
    await updateRequest(locked, {isHelpSent: true});
    await queueCancellationSms(dependencies, locked, 'help');
  }
}

export const handleCancellationReply: InboundSmsHandler = async (
  transaction,
  dependencies,
  {phone, text},
) => {
  const requests = await transaction
    .select()
    .from(cancelRequests)
    .where(eq(cancelRequests.buyerPhone, phone))
    .orderBy(cancelRequests.id);
  const {targets, answer} = matchRequests(requests, parseReply(text));

  // A fixed lock order prevents a deadlock between two replies that concern the same sellers.
  for (const request of targets.toSorted((a, b) => a.sellerId.localeCompare(b.sellerId))) {
    const locked = await lockRequest(transaction, dependencies, request);
    if (locked) await applyAnswer(dependencies, await closeRequestIfStale(locked), answer);
  }
  return targets.length > 0;
};
