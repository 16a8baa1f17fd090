import {and, eq} from 'drizzle-orm';
import type {Transaction} from '../../db/client.ts';
import {verifications, type Verification} from '../../db/schema/verifications.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {assertMaxLength, cleanRequiredText} from '../../lib/text.ts';
import {createNotification} from '../inbox/createNotification.ts';
import {lockSellerRow, updateSeller} from '../sellers/sellerQueries.ts';
import {decryptIdNumber} from './idNumber.ts';
import {findVerification} from './verificationQueries.ts';

export const MAX_REJECTION_REASON_LENGTH = 300;

type Review = {state: 'verified'} | {state: 'rejected'; reason: string};

async function getVerification(
  transaction: Transaction,
  verificationId: string,
): Promise<Verification> {
  const row = await findVerification(transaction, verificationId);
  if (!row) throw new ApiError('not_found');
  return row.verification;
}

/** Throws action_not_available if the verification is already reviewed. */
async function recordReview(
  transaction: Transaction,
  {clock}: Pick<Dependencies, 'clock'>,
  verificationId: string,
  review: Review,
): Promise<void> {
  const {sellerId} = await getVerification(transaction, verificationId);
  await lockSellerRow(transaction, sellerId);
  const now = clock.now();
  const {rowCount} = await transaction
    .update(verifications)
    .set({...review, reviewedAt: now})
    .where(and(eq(verifications.id, verificationId), eq(verifications.state, 'pending')));
  if (rowCount === 0) throw new ApiError('action_not_available');

  await updateSeller(transaction, sellerId, {verification: review.state});
  await createNotification(transaction, {
    sellerId,
    kind: review.state === 'verified' ? 'verification_approved' : 'verification_rejected',
    createdAt: now,
  });
}

export async function approveVerification(
  transaction: Transaction,
  dependencies: Pick<Dependencies, 'clock'>,
  verificationId: string,
): Promise<void> {
  await recordReview(transaction, dependencies, verificationId, {state: 'verified'});
}

export async function rejectVerification(
  transaction: Transaction,
  dependencies: Pick<Dependencies, 'clock'>,
  verificationId: string,
  typedReason: string,
): Promise<void> {
  const reason = cleanRequiredText(typedReason, 'reason');
  assertMaxLength(reason, 'reason', MAX_REJECTION_REASON_LENGTH);
  await recordReview(transaction, dependencies, verificationId, {state: 'rejected', reason});
}

/** The caller writes the audit entry in `transaction`. */
export async function readIdNumber(
  transaction: Transaction,
  {config}: Pick<Dependencies, 'config'>,
  verificationId: string,
): Promise<string> {
  const {sellerId, encryptedIdNumber} = await getVerification(transaction, verificationId);
  return decryptIdNumber(config, sellerId, encryptedIdNumber);
}
