import {createHash, randomUUID} from 'node:crypto';
import {and, eq, isNull, ne} from 'drizzle-orm';
import {media, type Media} from '../../db/schema/media.ts';
import {mediaDeletions} from '../../db/schema/mediaDeletions.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {lockSeller} from '../sellers/sellerQueries.ts';
import {deleteMediaFiles, writeMediaFiles} from './mediaFiles.ts';
import {processPhoto, type PhotoInput} from './processPhoto.ts';

const MAX_UNATTACHED_UPLOADS = 200;

interface PhotoUpload {
  sellerId: string;
  image: PhotoInput;
  source: Media['source'];
  /** Repeating an upload with the same `uploadId` and image returns the same key. */
  uploadId?: string;
}

/** The key depends on the stored bytes, so no later upload can replace an attached photo. */
function deriveKey(sellerId: string, uploadId: string, sha256: string): string {
  const digest = createHash('sha256').update(`${sellerId}/${uploadId}/${sha256}`).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

function insertMedia(
  {database, clock}: Dependencies,
  row: Pick<Media, 'key' | 'sellerId' | 'source' | 'sha256'>,
): Promise<void> {
  return database.transaction(async transaction => {
    await lockSeller(transaction, row.sellerId);
    const unattachedCount = await transaction.$count(
      media,
      and(eq(media.sellerId, row.sellerId), isNull(media.attachedAt), ne(media.key, row.key)),
    );
    if (unattachedCount >= MAX_UNATTACHED_UPLOADS) throw new ApiError('media_limit_reached');
    await transaction.delete(mediaDeletions).where(eq(mediaDeletions.key, row.key));
    await transaction
      .insert(media)
      .values({...row, createdAt: clock.now()})
      .onConflictDoNothing();
  });
}

/** Stores `image` as an unattached upload and resolves to its key. */
export async function storePhoto(
  dependencies: Dependencies,
  {sellerId, image, source, uploadId = randomUUID()}: PhotoUpload,
): Promise<string> {
  const {database, mediaStorage} = dependencies;
  const files = await processPhoto(image);
  const sha256 = createHash('sha256').update(files.photo).digest('hex');
  const key = deriveKey(sellerId, uploadId, sha256);

  // The row comes first: after a crash, cleanup finds a row without files, but not the reverse.
  await insertMedia(dependencies, {key, sellerId, source, sha256});
  await writeMediaFiles(mediaStorage, key, files);

  const isDeletedDuringWrite = (await database.$count(media, eq(media.key, key))) === 0;
  if (isDeletedDuringWrite) {
    await deleteMediaFiles(mediaStorage, key);
    throw new ApiError('media_not_found', {missingKeys: [key]});
  }
  return key;
}
