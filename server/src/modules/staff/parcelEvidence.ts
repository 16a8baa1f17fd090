import {and, eq, isNull} from 'drizzle-orm';
import type {Executor} from '../../db/client.ts';
import {media} from '../../db/schema/media.ts';
import {parcels} from '../../db/schema/parcels.ts';
import {sellers} from '../../db/schema/sellers.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {findOpenDispute, listReporters} from '../disputes/disputeQueries.ts';
import {listReleasedPhotoKeys} from '../disputes/releasedPhotos.ts';
import {readMediaFile, type MediaVariant} from '../media/mediaFiles.ts';
import {listEvents} from '../parcels/parcelStore.ts';
import {findSellerVerification} from '../verification/verificationQueries.ts';
import {recordAuditEntry} from './auditLog.ts';

/** Everything on record about a parcel. */
export async function getParcelEvidence(executor: Executor, code: string) {
  const [row] = await executor
    .select({parcel: parcels, seller: sellers})
    .from(parcels)
    .innerJoin(sellers, eq(sellers.id, parcels.sellerId))
    .where(and(eq(parcels.code, code), isNull(parcels.deletedAt)));
  if (!row) throw new ApiError('not_found');
  const parcelId = row.parcel.id;
  const [events, photos, openDispute, reporters, releasedPhotoKeys] = await Promise.all([
    listEvents(executor, parcelId),
    executor.select().from(media).where(eq(media.parcelId, parcelId)),
    findOpenDispute(executor, parcelId),
    listReporters(executor, parcelId),
    listReleasedPhotoKeys(executor, parcelId),
  ]);
  return {...row, events, photos, openDispute, reporters, releasedPhotoKeys};
}

export type ParcelEvidence = Awaited<ReturnType<typeof getParcelEvidence>>;

async function isPendingVerificationImage(executor: Executor, sellerId: string, key: string) {
  const verification = await findSellerVerification(executor, sellerId);
  return (
    verification?.state === 'pending' &&
    [verification.selfieKey, verification.licenceKey].includes(key)
  );
}

/** Reads a parcel's photo or an image that awaits review, and records the view. */
export async function readPrivateImage(
  dependencies: Dependencies,
  {reviewerId, key, variant}: {reviewerId: string; key: string; variant: MediaVariant},
): Promise<Buffer> {
  const {database, mediaStorage} = dependencies;
  const [row] = await database.select().from(media).where(eq(media.key, key));
  const isReviewable =
    row &&
    (row.parcelId !== null || (await isPendingVerificationImage(database, row.sellerId, key)));
  const file = isReviewable && (await readMediaFile(mediaStorage, key, variant));
  if (!file) throw new ApiError('not_found');
  await recordAuditEntry(database, dependencies, {
    reviewerId,
    action: row.parcelId ? 'photo_viewed' : 'verification_image_viewed',
    sellerId: row.sellerId,
    parcelId: row.parcelId,
    mediaKey: key,
  });
  return file;
}
