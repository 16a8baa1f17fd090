import sharp from 'sharp';
import {expect, test} from 'vitest';
import {createImage} from '../../../test/support/uploads.ts';
import {reducePhoto} from './proofPhotos.ts';

test('reduces a photo of noise to at most 100 kB', async () => {
  const noise = {type: 'gaussian', mean: 128, sigma: 80};
  const original = await sharp({create: {width: 1280, height: 1280, channels: 3, noise}})
    .jpeg()
    .toBuffer();

  expect((await reducePhoto(original)).length).toBeLessThanOrEqual(100_000);
});

test('keeps the bytes of a small photo', async () => {
  const original = await createImage().jpeg().toBuffer();

  expect(await reducePhoto(original)).toEqual(original);
});
