import {and, eq, isNull, lt, sql, type SQL} from 'drizzle-orm';
import type {Executor} from '../../db/client.ts';
import {media} from '../../db/schema/media.ts';
import {mediaDeletions} from '../../db/schema/mediaDeletions.ts';
import type {Dependencies} from '../../dependencies.ts';
import {addSeconds, DAY_SECONDS} from '../../lib/time.ts';
import {deleteMediaFiles} from './mediaFiles.ts';

export const UNATTACHED_RETENTION_SECONDS = 7 * DAY_SECONDS;
const DELETION_BATCH_SIZE = 20;

/**
 * Deletes the `media` rows that match every condition, and queues their files for
 * `deleteQueuedMediaFiles`. It makes no storage call, so it can run inside a transaction.
 */
export async function deleteMedia(executor: Executor, ...conditions: [SQL, ...SQL[]]) {
  await executor.execute(sql`
    with deleted as (delete from ${media} where ${and(...conditions)} returning key)
    insert into ${mediaDeletions} (key) select key from deleted on conflict do nothing`);
}

export async function deleteQueuedMediaFiles({database, mediaStorage}: Dependencies) {
  let batch;
  do {
    batch = await database.select().from(mediaDeletions).limit(DELETION_BATCH_SIZE);
    for (const {key} of batch) {
      await deleteMediaFiles(mediaStorage, key);
      await database.delete(mediaDeletions).where(eq(mediaDeletions.key, key));
    }
  } while (batch.length === DELETION_BATCH_SIZE);
}

export async function deleteUnattachedUploads({database, clock}: Dependencies) {
  const cutoff = addSeconds(clock.now(), -UNATTACHED_RETENTION_SECONDS);
  await deleteMedia(database, isNull(media.attachedAt), lt(media.createdAt, cutoff));
}
