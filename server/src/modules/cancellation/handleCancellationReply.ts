import {eq} from 'drizzle-orm';
import type {Transaction} from '../../db/client.ts';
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

function listBuyerRequests(transaction: Transaction, phone: string): Promise<CancelRequest[]> {
  return transaction
    .select()
    .from(cancelRequests)
    .where(eq(cancelRequests.buyerPhone, phone))
    .orderBy(cancelRequests.id);
}

/** Resolves to whether the reply concerned any request. */
async function answerRequests(
  transaction: Transaction,
  dependencies: Dependencies,
  requests: CancelRequest[],
  answer: ParsedReply['answer'],
): Promise<boolean> {
  // A fixed lock order prevents a deadlock between two replies that concern the same sellers.
  for (const request of requests.toSorted((a, b) => a.sellerId.localeCompare(b.sellerId))) {
    const locked = await lockRequest(transaction, dependencies, request);
    if (locked) await applyAnswer(dependencies, await closeRequestIfStale(locked), answer);
  }
  return requests.length > 0;
}

/** Handles a text with one of the sender's reply codes. An answer counts beside exactly one code. */
export const handleCancellationReply: InboundSmsHandler = async (
  transaction,
  dependencies,
  sms,
) => {
  const {answer, replyCodes} = parseReply(sms.text);
  const requests = (await listBuyerRequests(transaction, sms.phone)).filter(({replyCode}) =>
    replyCodes.includes(replyCode),
  );
  return answerRequests(transaction, dependencies, requests, requests.length === 1 ? answer : null);
};

/** Explains the format for each open request or, after a late answer, the last request's result. */
export const handleUnmatchedCancellationReply: InboundSmsHandler = async (
  transaction,
  dependencies,
  sms,
) => {
  const requests = await listBuyerRequests(transaction, sms.phone);
  const openRequests = requests.filter(({state}) => state === 'awaiting_buyer');
  const isLateAnswer = openRequests.length === 0 && parseReply(sms.text).answer !== null;
  return answerRequests(
    transaction,
    dependencies,
    isLateAnswer ? requests.slice(-1) : openRequests,
    null,
  );
};
