import {and, desc, eq, isNull} from 'drizzle-orm';
import type {Transaction} from '../../db/client.ts';
import {pinChallenges} from '../../db/schema/handover.ts';
import {parcels, type DisputeParty} from '../../db/schema/parcels.ts';
import {sellers} from '../../db/schema/sellers.ts';
import type {Dependencies} from '../../dependencies.ts';
import {getParcelUrl} from '../../lib/publicUrls.ts';
import {hasOpenDispute} from '../parcels/parcelRules.ts';
import {lockParcel} from '../parcels/parcelStore.ts';
import {lockSellerRow} from '../sellers/sellerQueries.ts';
import type {InboundSmsHandler} from '../sms/inboundSms.ts';
import {queueSms} from '../sms/smsQueue.ts';
import {disputeSms} from './disputeSms.ts';
import {openDispute} from './openDispute.ts';
import {parseProblemReport, type ReportCandidate} from './parseProblemReport.ts';

/** Returns undefined unless `phone` is, or was, a buyer or carrier of the parcel with `code`. */
async function findReporter(transaction: Transaction, code: string, phone: string) {
  const [parcel] = await transaction
    .select()
    .from(parcels)
    .where(and(eq(parcels.code, code), isNull(parcels.anonymizedAt)));
  if (!parcel) return undefined;

  const createReporter = (party: DisputeParty) => ({
    party,
    sellerId: parcel.sellerId,
    parcelId: parcel.id,
  });
  if (phone === parcel.buyerPhone) return createReporter('buyer');
  if ([parcel.carrierPhone, parcel.pendingCarrierPhone].includes(phone))
    return createReporter('carrier');
  if (phone === parcel.previousBuyerPhone) return createReporter('buyer');
  // Events hold masked numbers, so only the challenges identify the earlier carriers.
  const handoverCount = await transaction.$count(
    pinChallenges,
    and(
      eq(pinChallenges.parcelId, parcel.id),
      eq(pinChallenges.recipientPhone, phone),
      eq(pinChallenges.state, 'verified'),
    ),
  );
  return handoverCount > 0 ? createReporter('carrier') : undefined;
}

async function applyReport(
  transaction: Transaction,
  dependencies: Dependencies,
  phone: string,
  {code, note}: ReportCandidate,
): Promise<boolean> {
  const unlockedReporter = await findReporter(transaction, code, phone);
  if (!unlockedReporter) return false;
  await lockSellerRow(transaction, unlockedReporter.sellerId);
  // Read again under the lock, because the parcel or the account may have been deleted in between.
  const reporter = await findReporter(transaction, code, phone);
  if (!reporter) return true;

  const locked = await lockParcel(transaction, dependencies, reporter);
  const isAlreadyOpen = hasOpenDispute(locked.events);
  if (!isAlreadyOpen)
    await openDispute(locked, {openedBy: reporter.party, openerPhone: phone, note});
  const formatSms = disputeSms[locked.seller.smsLanguage][isAlreadyOpen ? 'alreadyOpen' : 'opened'];
  const text = formatSms({code, url: getParcelUrl(dependencies.config, code)});
  await queueSms(transaction, {sellerId: reporter.sellerId, phone, text});
  return true;
}

export const handleProblemReport: InboundSmsHandler = async (transaction, dependencies, sms) => {
  for (const candidate of parseProblemReport(sms.text) ?? []) {
    if (await applyReport(transaction, dependencies, sms.phone, candidate)) return true;
  }
  return false;
};

/** Tells a buyer whose code is missing or mistyped how to report. Other numbers get no answer. */
export const handleUnmatchedProblemReport: InboundSmsHandler = async (
  transaction,
  {config},
  {phone, text},
) => {
  if (!parseProblemReport(text)) return false;
  const [seller] = await transaction
    .select({id: sellers.id, smsLanguage: sellers.smsLanguage})
    .from(parcels)
    .innerJoin(sellers, eq(sellers.id, parcels.sellerId))
    .where(eq(parcels.buyerPhone, phone))
    .orderBy(desc(parcels.sequence))
    .limit(1);
  if (!seller) return false;
  await queueSms(transaction, {
    sellerId: seller.id,
    phone,
    text: disputeSms[seller.smsLanguage].unknownCode({replyNumber: config.SMS_REPLY_NUMBER}),
  });
  return true;
};
