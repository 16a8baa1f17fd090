import {and, eq, isNull, lt, sql, type SQL} from 'drizzle-orm';
import type {Executor} from '../../db/client.ts';
import {media} from '../../db/schema/media.ts';
import {mediaDeletions} from '../../db/schema/mediaDeletions.ts';
import type {Dependencies} from '../../dependencies.ts';
import {processRows} from '../../lib/processRows.ts';
import {addSeconds, DAY_SECONDS} from '../../lib/time.ts';
import {deleteMediaFiles} from './mediaFiles.ts';

export const UNATTACHED_RETENTION_SECONDS = 7 * DAY_SECONDS;
const MAX_DELETIONS_PER_RUN = 10_000;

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
  const rows = await database.select().from(mediaDeletions).limit(MAX_DELETIONS_PER_RUN);
  await processRows(rows, async ({key}) => {
    const isKey = eq(mediaDeletions.key, key);
    // Uploading the same photo again removes its key from the queue.
    if ((await database.$count(mediaDeletions, isKey)) === 0) return;
    await deleteMediaFiles(mediaStorage, key);
    await database.delete(mediaDeletions).where(isKey);
  });
}

export async function deleteUnattachedUploads({database, clock}: Dependencies) {
  const cutoff = addSeconds(clock.now(), -UNATTACHED_RETENTION_SECONDS);
  await deleteMedia(database, isNull(media.attachedAt), lt(media.createdAt, cutoff));
}
