import {createHash, randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {createTestServer} from '../../../test/support/testServer.ts';
import {createImage, uploadFile, uploadPhoto} from '../../../test/support/uploads.ts';
import {media} from '../../db/schema/media.ts';
import {readMediaFile} from './mediaFiles.ts';

const server = await createTestServer();
const TEN_MEGABYTES = 10 * 1024 * 1024;

async function createPaddedJpeg(byteCount) {
  return Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);
}

describe('POST /media', () => {
  test('records the source and the SHA-256 of the stored bytes', async () => {
    const key = await uploadPhoto(server, await server.createSeller(), {source: 'camera'});

    const storedBytes = await readMediaFile(server.mediaStorage, key);
    const sha256 = createHash('sha256').update(storedBytes).digest('hex');
    expect(await server.database.select().from(media)).toMatchObject([
      {key, source: 'camera', sha256},
    ]);
  });

  test('records an upload without a source as gallery', async () => {
    await uploadPhoto(server, await server.createSeller());

    expect(await server.database.select().from(media)).toMatchObject([{source: 'gallery'}]);
  });

  test('stores one photo when an uploadId is repeated concurrently', async () => {
    const seller = await server.createSeller();
    const fields = {uploadId: randomUUID()};

    const keys = await Promise.all([1, 2, 3].map(() => uploadPhoto(server, seller, fields)));

    const rows = await server.database.select().from(media);
    expect(rows).toHaveLength(1);
    expect(keys).toEqual([rows[0].key, rows[0].key, rows[0].key]);
  });

  test('keeps the first photo when its uploadId is reused for another image', async () => {
    const seller = await server.createSeller();
    const fields = {uploadId: randomUUID()};
    const key = await uploadPhoto(server, seller, fields);
    const originalBytes = await readMediaFile(server.mediaStorage, key);

    await uploadFile(server, seller, await createImage(64, 48, 'blue').jpeg().toBuffer(), fields);

    expect(await readMediaFile(server.mediaStorage, key)).toEqual(originalBytes);
  });

  test('gives two sellers separate keys for the same uploadId and image', async () => {
    const fields = {uploadId: randomUUID()};

    await uploadPhoto(server, await server.createSeller(), fields);
    await uploadPhoto(server, await server.createSeller(), fields);

    expect(await server.database.$count(media)).toBe(2);
  });

  test('accepts a file of exactly 10 MB', async () => {
    const seller = await server.createSeller();

    const response = await uploadFile(server, seller, await createPaddedJpeg(TEN_MEGABYTES));

    expect(response.status).toBe(200);
  });

  test('refuses a file one byte over 10 MB', async () => {
    const seller = await server.createSeller();

    const response = await uploadFile(server, seller, await createPaddedJpeg(TEN_MEGABYTES + 1));

    expect(response).toMatchObject({status: 413, body: {code: 'media_too_large', field: 'file'}});
  });

  test('stores nothing for a file that is not an image', async () => {
    const response = await uploadFile(server, await server.createSeller(), Buffer.from('%PDF-1.7'));

    expect(response).toMatchObject({status: 422, body: {code: 'media_not_image'}});
    expect(await server.database.$count(media)).toBe(0);
  });

  test.each(['source', 'uploadId'])('names an invalid %s', async field => {
    const jpeg = await createImage().jpeg().toBuffer();

    const response = await uploadFile(server, await server.createSeller(), jpeg, {[field]: 'x'});

    expect(response).toMatchObject({status: 400, body: {code: 'validation_failed', field}});
  });

  test('refuses a body that is not multipart', async () => {
    const seller = await server.createSeller();

    const response = await seller.post('/media', {file: 'photo.jpg'});

    expect(response).toMatchObject({status: 400, body: {code: 'validation_failed', field: 'file'}});
  });

  test('refuses a multipart body that ends inside the file', async () => {
    const {accessToken} = await server.createSeller();

    const response = await server.app.inject({
      method: 'POST',
      url: '/media',
      headers: {
        authorization: `Bearer ${accessToken}`,
        'content-type': 'multipart/form-data; boundary=b',
      },
      payload: '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc',
    });

    expect(response.json()).toMatchObject({code: 'validation_failed', field: 'file'});
  });

  test("refuses a seller's 201st unattached upload", async () => {
    const seller = await server.createSeller();
    const row = {sellerId: seller.id, source: 'camera', sha256: '', createdAt: server.clock.now()};
    await server.database
      .insert(media)
      .values(Array.from({length: 200}, () => ({...row, key: randomUUID()})));

    const response = await uploadFile(server, seller, await createImage().jpeg().toBuffer());

    expect(response).toMatchObject({status: 429, body: {code: 'media_limit_reached'}});
  });
});
