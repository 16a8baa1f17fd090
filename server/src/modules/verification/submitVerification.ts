import {eq} from 'drizzle-orm';
import {getOnlyRow} from '../../db/client.ts';
import {verifications, type Verification} from '../../db/schema/verifications.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {attachMedia} from '../media/attachMedia.ts';
import {lockSeller, requireProfile, updateSeller} from '../sellers/sellerQueries.ts';
import {encryptIdNumber, normalizeIdNumber} from './idNumber.ts';
import {deleteVerificationImages} from './retention.ts';
import {findSellerVerification} from './verificationQueries.ts';
import type {NewVerification} from './verificationSchemas.ts';

/** Replaces a rejected verification. A repeat with the same images returns the stored one. */
export function submitVerification(
  {config, database, clock}: Dependencies,
  sellerId: string,
  {idNumber, selfieKey, licenceKey}: NewVerification,
): Promise<Verification> {
  const now = clock.now();
  const encryptedIdNumber = encryptIdNumber(config, sellerId, normalizeIdNumber(idNumber, now));
  if (selfieKey === licenceKey) throw new ApiError('validation_failed', {field: 'licenceKey'});

  return database.transaction(async transaction => {
    requireProfile(await lockSeller(transaction, sellerId));
    const previous = await findSellerVerification(transaction, sellerId);
    if (previous) {
      if (previous.selfieKey === selfieKey && previous.licenceKey === licenceKey) return previous;
      if (previous.state !== 'rejected') throw new ApiError('verification_exists');
      await transaction.delete(verifications).where(eq(verifications.id, previous.id));
      await deleteVerificationImages(transaction, [previous]);
    }

    await attachMedia(transaction, {sellerId, parcelId: null, keys: [selfieKey, licenceKey], now});
    await updateSeller(transaction, sellerId, {verification: 'pending'});
    return getOnlyRow(
      await transaction
        .insert(verifications)
        .values({
          sellerId,
          encryptedIdNumber,
          selfieKey,
          licenceKey,
          state: 'pending',
          submittedAt: now,
        })
        .returning(),
    );
  });
}
