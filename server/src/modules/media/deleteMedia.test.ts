import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {describe, expect, test, vi} from 'vitest';
import {registerParcel} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';
import {uploadPhoto} from '../../../test/support/uploads.ts';
import {media} from '../../db/schema/media.ts';
import {deleteMedia, deleteQueuedMediaFiles} from './deleteMedia.ts';
import {mediaVariants, readMediaFile} from './mediaFiles.ts';

const server = await createTestServer();

async function countRowsAndFiles(key) {
  const files = await Promise.all(
    mediaVariants.map(variant => readMediaFile(server.mediaStorage, key, variant)),
  );
  const rowCount = await server.database.$count(media, eq(media.key, key));
  return {rowCount, fileCount: files.filter(Boolean).length};
}

async function runCleanupAt(instant) {
  server.clock.set(new Date(instant));
  await server.runPeriodicOperations();
}

describe('media cleanup', () => {
  test('keeps an unattached upload for 7 days', async () => {
    const key = await uploadPhoto(server, await server.createSeller());

    await runCleanupAt('2027-01-17T07:00:00Z');

    expect(await countRowsAndFiles(key)).toEqual({rowCount: 1, fileCount: 2});
  });

  test('deletes an unattached upload and its files after 7 days', async () => {
    const key = await uploadPhoto(server, await server.createSeller());

    await runCleanupAt('2027-01-17T07:00:01Z');

    expect(await countRowsAndFiles(key)).toEqual({rowCount: 0, fileCount: 0});
  });

  test("keeps a parcel's photo after 7 days", async () => {
    const seller = await server.createSeller();
    const key = await uploadPhoto(server, seller);
    await registerParcel(seller, {photoKeys: [key]});

    await runCleanupAt('2027-02-10T07:00:00Z');

    expect(await countRowsAndFiles(key)).toEqual({rowCount: 1, fileCount: 2});
  });

  test('deletes the files on the next run after storage fails', async () => {
    const key = await uploadPhoto(server, await server.createSeller());
    await deleteMedia(server.database, eq(media.key, key));
    vi.spyOn(server.mediaStorage, 'delete').mockRejectedValueOnce(new Error('Storage is down'));
    await expect(deleteQueuedMediaFiles(server.dependencies)).rejects.toThrow('Storage is down');

    await deleteQueuedMediaFiles(server.dependencies);

    expect(await countRowsAndFiles(key)).toEqual({rowCount: 0, fileCount: 0});
  });

  test('keeps the files of a photo that is uploaded again before they are deleted', async () => {
    const seller = await server.createSeller();
    const fields = {uploadId: randomUUID()};
    const key = await uploadPhoto(server, seller, fields);
    await deleteMedia(server.database, eq(media.key, key));
    await uploadPhoto(server, seller, fields);

    await deleteQueuedMediaFiles(server.dependencies);

    expect(await countRowsAndFiles(key)).toEqual({rowCount: 1, fileCount: 2});
  });

  test('deletes the other photos when storage refuses one', async () => {
    const seller = await server.createSeller();
    const keys = [await uploadPhoto(server, seller), await uploadPhoto(server, seller)];
    for (const key of keys) await deleteMedia(server.database, eq(media.key, key));
    vi.spyOn(server.mediaStorage, 'delete').mockRejectedValueOnce(new Error('Access denied'));

    await expect(deleteQueuedMediaFiles(server.dependencies)).rejects.toThrow('Access denied');

    expect(await countRowsAndFiles(keys[1])).toEqual({rowCount: 0, fileCount: 0});
  });

  test('keeps the files of a photo that is uploaded again during the run', async () => {
    const seller = await server.createSeller();
    const fields = {uploadId: randomUUID()};
    const keys = [await uploadPhoto(server, seller), await uploadPhoto(server, seller, fields)];
    for (const key of keys) await deleteMedia(server.database, eq(media.key, key));
    vi.spyOn(server.mediaStorage, 'delete').mockImplementationOnce(() =>
      uploadPhoto(server, seller, fields),
    );

    await deleteQueuedMediaFiles(server.dependencies);

    expect(await countRowsAndFiles(keys[1])).toEqual({rowCount: 1, fileCount: 2});
  });
});
