import {eq} from 'drizzle-orm';
import type {Transaction} from '../../db/client.ts';
import {cancelRequests, type CancelRequest} from '../../db/schema/cancellation.ts';
import type {Dependencies} from '../../dependencies.ts';
import {lockParcel, type LockedParcel} from '../parcels/parcelStore.ts';
import {lockSellerRow, requireActive, requireProfile} from '../sellers/sellerQueries.ts';
import {queueSms} from '../sms/smsQueue.ts';
import {cancellationSms} from './cancellationSms.ts';

/** A cancellation request, protected by the lock on its parcel. */
export interface LockedRequest extends LockedParcel {
  request: CancelRequest;
}

/** Returns null if the request was deleted, with its parcel or account, before the lock. */
export async function lockRequest(
  transaction: Transaction,
  dependencies: Dependencies,
  {id, sellerId}: Pick<CancelRequest, 'id' | 'sellerId'>,
): Promise<LockedRequest | null> {
  await lockSellerRow(transaction, sellerId);
  const [request] = await transaction
    .select()
    .from(cancelRequests)
    .where(eq(cancelRequests.id, id));
  if (!request) return null;
  const locked = await lockParcel(transaction, dependencies, request);
  return {...locked, seller: requireProfile(requireActive(locked.seller)), request};
}

export async function updateRequest(
  locked: LockedRequest,
  changes: Partial<Pick<CancelRequest, 'state' | 'isHelpSent' | 'isLateReplyAnswered'>>,
): Promise<LockedRequest> {
  const {transaction, request} = locked;
  await transaction.update(cancelRequests).set(changes).where(eq(cancelRequests.id, request.id));
  return {...locked, request: {...request, ...changes}};
}

export function queueCancellationSms(
  {config}: Dependencies,
  {transaction, seller, parcel, request}: LockedRequest,
  template: keyof typeof cancellationSms,
  phone = request.buyerPhone,
): Promise<void> {
  const text = cancellationSms[template][seller.smsLanguage]({
    handle: seller.handle,
    code: parcel.code,
    status: parcel.status,
    replyCode: request.replyCode,
    replyNumber: config.SMS_REPLY_NUMBER,
  });
  return queueSms(transaction, {sellerId: seller.id, phone, text});
}
