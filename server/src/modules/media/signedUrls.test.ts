import {eq} from 'drizzle-orm';
import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {createTestServer} from '../../../test/support/testServer.ts';
import {uploadPhoto} from '../../../test/support/uploads.ts';
import {media} from '../../db/schema/media.ts';
import {deleteMedia} from './deleteMedia.ts';

const server = await createTestServer();

async function createSignedPhoto() {
  const seller = await server.createSeller();
  const key = await uploadPhoto(server, seller);
  return {key, ...(await seller.get(`/media/${key}/url`)).body};
}

describe('signed media URLs', () => {
  test.each([
    ['url', 64],
    ['thumbnailUrl', 256],
  ])('serves a JPEG at %s without a token', async (property, width) => {
    const photo = await createSignedPhoto();

    const response = await server.app.inject(photo[property]);

    expect(response.headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'no-store',
    });
    expect(await sharp(response.rawPayload).metadata()).toMatchObject({format: 'jpeg', width});
  });

  test("answers 404 when a seller asks for the URL of another seller's photo", async () => {
    const {key} = await createSignedPhoto();
    const otherSeller = await server.createSeller();

    const response = await otherSeller.get(`/media/${key}/url`);

    expect(response).toMatchObject({status: 404, body: {code: 'not_found'}});
  });

  test.each([
    ['2027-01-10T07:04:59Z', 200],
    ['2027-01-10T07:05:00Z', 404],
  ])('answers a URL signed at 07:00 and opened at %s with %i', async (instant, expectedStatus) => {
    const {url} = await createSignedPhoto();

    server.clock.set(new Date(instant));

    expect((await server.app.inject(url)).statusCode).toBe(expectedStatus);
  });

  test.each([
    ['a later expiry', /expires=/, 'expires=9'],
    ['another variant', /thumbnail/, 'photo'],
    ['no signature', /\?.*/, ''],
  ])('answers 404 to a URL with %s', async (_name, pattern, replacement) => {
    const {thumbnailUrl} = await createSignedPhoto();

    const response = await server.app.inject(thumbnailUrl.replace(pattern, replacement));

    expect(response.statusCode).toBe(404);
  });

  test("answers 404 to one photo's signature on another photo", async () => {
    const [photo, otherPhoto] = [await createSignedPhoto(), await createSignedPhoto()];

    const response = await server.app.inject(photo.url.replace(photo.key, otherPhoto.key));

    expect(response.statusCode).toBe(404);
  });

  test('stops serving a photo as soon as it is deleted', async () => {
    const {key, url} = await createSignedPhoto();

    await deleteMedia(server.database, eq(media.key, key));

    expect((await server.app.inject(url)).statusCode).toBe(404);
  });
});
