import {and, eq} from 'drizzle-orm';
import type {Config} from '../../config.ts';
import {media} from '../../db/schema/media.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {createKeyedHash, isSameSecret} from '../../lib/secrets.ts';
import {MINUTE_SECONDS} from '../../lib/time.ts';
import {readMediaFile, type MediaVariant} from './mediaFiles.ts';

const URL_LIFETIME_SECONDS = 5 * MINUTE_SECONDS;

interface MediaGrant {
  key: string;
  variant: MediaVariant;
  /** Unix time in seconds. */
  expires: number;
}

function signGrant(config: Config, {key, variant, expires}: MediaGrant): string {
  return createKeyedHash(config.HASH_SECRET, 'media-url', key, variant, String(expires));
}

/** Answers `not_found` for another seller's key, exactly as for an unknown one. */
export async function createMediaUrls(
  {config, database, clock}: Dependencies,
  sellerId: string,
  key: string,
) {
  const rowCount = await database.$count(
    media,
    and(eq(media.key, key), eq(media.sellerId, sellerId)),
  );
  if (rowCount === 0) throw new ApiError('not_found');

  const expires = Math.floor(clock.now().getTime() / 1000) + URL_LIFETIME_SECONDS;
  function createUrl(variant: MediaVariant): string {
    const signature = signGrant(config, {key, variant, expires});
    return `${config.PUBLIC_URL}/media/${key}/files/${variant}?expires=${expires}&signature=${signature}`;
  }
  return {
    url: createUrl('photo'),
    thumbnailUrl: createUrl('thumbnail'),
    expiresInSeconds: URL_LIFETIME_SECONDS,
  };
}

export async function readSignedMediaFile(
  {config, database, mediaStorage, clock}: Dependencies,
  grant: MediaGrant,
  signature: string,
): Promise<Buffer> {
  const isGranted =
    isSameSecret(signature, signGrant(config, grant)) &&
    clock.now().getTime() < grant.expires * 1000 &&
    // The files of a deleted row stay in storage until the next cleanup.
    (await database.$count(media, eq(media.key, grant.key))) > 0;
  const file = isGranted ? await readMediaFile(mediaStorage, grant.key, grant.variant) : null;
  if (!file) throw new ApiError('not_found');
  return file;
}
