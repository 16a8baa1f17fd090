import {and, eq} from 'drizzle-orm';
import type {Executor, Transaction} from '../../db/client.ts';
import {releasedPhotos} from '../../db/schema/disputes.ts';
import {media} from '../../db/schema/media.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {lockOpenDispute} from './disputeQueries.ts';

interface DisputePhoto {
  disputeId: string;
  key: string;
}

/** Makes the photo public until the dispute closes. Throws not_found for another parcel's photo. */
export async function releasePhoto(
  transaction: Transaction,
  dependencies: Pick<Dependencies, 'clock'>,
  {disputeId, key}: DisputePhoto,
): Promise<void> {
  const {locked} = await lockOpenDispute(transaction, dependencies, disputeId);
  const parcelId = locked.parcel.id;
  const rowCount = await transaction.$count(
    media,
    and(eq(media.key, key), eq(media.parcelId, parcelId)),
  );
  if (rowCount === 0) throw new ApiError('not_found');
  await transaction
    .insert(releasedPhotos)
    .values({key, parcelId, releasedAt: locked.now})
    .onConflictDoNothing();
}

export async function withdrawPhoto(
  transaction: Transaction,
  dependencies: Pick<Dependencies, 'clock'>,
  {disputeId, key}: DisputePhoto,
): Promise<void> {
  const {dispute} = await lockOpenDispute(transaction, dependencies, disputeId);
  await transaction
    .delete(releasedPhotos)
    .where(and(eq(releasedPhotos.key, key), eq(releasedPhotos.parcelId, dispute.parcelId)));
}

/** The keys of the parcel's public photos, in the order of their release. */
export async function listReleasedPhotoKeys(
  executor: Executor,
  parcelId: string,
): Promise<string[]> {
  const rows = await executor
    .select({key: releasedPhotos.key})
    .from(releasedPhotos)
    .where(eq(releasedPhotos.parcelId, parcelId))
    .orderBy(releasedPhotos.releasedAt, releasedPhotos.key);
  return rows.map(({key}) => key);
}
