import {and, inArray, isNotNull, lte} from 'drizzle-orm';
import type {Transaction} from '../../db/client.ts';
import {media} from '../../db/schema/media.ts';
import {verifications, type Verification} from '../../db/schema/verifications.ts';
import type {Dependencies} from '../../dependencies.ts';
import {addSeconds, DAY_SECONDS} from '../../lib/time.ts';
import {deleteMedia} from '../media/deleteMedia.ts';

/** Counted from the review. */
export const VERIFICATION_IMAGE_RETENTION_DAYS = 30;

const BATCH_SIZE = 500;

export async function deleteVerificationImages(transaction: Transaction, rows: Verification[]) {
  const keys = rows.flatMap(row => [row.selfieKey, row.licenceKey]).filter(key => key !== null);
  await deleteMedia(transaction, inArray(media.key, keys));
}

export async function deleteExpiredVerificationImages({database, clock}: Dependencies) {
  const cutoff = addSeconds(clock.now(), -VERIFICATION_IMAGE_RETENTION_DAYS * DAY_SECONDS);
  await database.transaction(async transaction => {
    const expiredRows = await transaction
      .select()
      .from(verifications)
      .where(and(isNotNull(verifications.selfieKey), lte(verifications.reviewedAt, cutoff)))
      .limit(BATCH_SIZE)
      .for('update', {skipLocked: true});
    const expiredIds = expiredRows.map(({id}) => id);
    await deleteVerificationImages(transaction, expiredRows);
    await transaction
      .update(verifications)
      .set({selfieKey: null, licenceKey: null})
      .where(inArray(verifications.id, expiredIds));
  });
}
