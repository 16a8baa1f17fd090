import {and, desc, eq, isNull} from 'drizzle-orm';
import type {Transaction} from '../../db/client.ts';
import {pinChallenges} from '../../db/schema/handover.ts';
import {parcels, type DisputeParty} from '../../db/schema/parcels.ts';
import {sellers} from '../../db/schema/sellers.ts';
import type {Dependencies} from '../../dependencies.ts';
import {getParcelUrl} from '../../lib/publicUrls.ts';
import {lockParcel} from '../parcels/parcelStore.ts';
import {listPartyConditions} from '../parcels/partyConditions.ts';
import {lockSellerRow} from '../sellers/sellerQueries.ts';
import type {InboundSmsHandler} from '../sms/inboundSms.ts';
import {queueExplanation} from '../sms/receipts.ts';
import {queueSms} from '../sms/smsQueue.ts';
import {disputeSms} from './disputeSms.ts';
import {recordReport} from './openDispute.ts';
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
  const {party, sellerId} = reporter;
  const templates = disputeSms[locked.seller.smsLanguage];
  const values = {code, url: getParcelUrl(dependencies.config, code)};
  if (await recordReport(locked, {party, phone, note})) {
    await queueSms(transaction, {sellerId, phone, text: templates.received(values)});
  } else {
    const text = templates.repeated(values);
    await queueExplanation(transaction, dependencies, {sellerId, phone, text});
  }
  return true;
}

export const handleProblemReport: InboundSmsHandler = async (transaction, dependencies, sms) => {
  for (const candidate of parseProblemReport(sms.text) ?? []) {
    if (await applyReport(transaction, dependencies, sms.phone, candidate)) return true;
  }
  return false;
};

/** The seller of a recent parcel of which `phone` is, or was, a buyer or carrier. */
async function findRecentSeller(transaction: Transaction, phone: string) {
  for (const condition of listPartyConditions(transaction, phone, {limit: 1})) {
    const [row] = await transaction
      .select({seller: sellers})
      .from(parcels)
      .innerJoin(sellers, eq(sellers.id, parcels.sellerId))
      .where(condition)
      .orderBy(desc(parcels.sequence))
      .limit(1);
    if (row) return row.seller;
  }
  return undefined;
}

/** Explains the format to a buyer or carrier whose code is missing or wrong, and to nobody else. */
export const handleUnmatchedProblemReport: InboundSmsHandler = async (
  transaction,
  dependencies,
  {phone, text},
) => {
  if (!parseProblemReport(text)) return false;
  const seller = await findRecentSeller(transaction, phone);
  if (!seller) return false;
  const replyNumber = dependencies.config.SMS_REPLY_NUMBER;
  await queueExplanation(transaction, dependencies, {
    sellerId: seller.id,
    phone,
    text: disputeSms[seller.smsLanguage].unknownCode({replyNumber}),
  });
  return true;
};
