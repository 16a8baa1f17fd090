import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {createImage} from '../../../test/support/uploads.ts';
import {processPhoto} from './processPhoto.ts';

function createNoise() {
  const noise = {type: 'gaussian', mean: 128, sigma: 40};
  return sharp({create: {width: 400, height: 300, channels: 3, background: 'white', noise}});
}

describe('processPhoto', () => {
  test.each(['jpeg', 'png', 'webp'])('re-encodes a %s as a JPEG', async format => {
    const {photo} = await processPhoto(await createImage().toFormat(format).toBuffer());

    expect(await sharp(photo).metadata()).toMatchObject({format: 'jpeg', width: 64, height: 48});
  });

  test('limits the longer edge to 1280 px', async () => {
    const {photo} = await processPhoto(await createImage(3200, 2400).jpeg().toBuffer());

    expect(await sharp(photo).metadata()).toMatchObject({width: 1280, height: 960});
  });

  test('makes a square thumbnail of 256 px', async () => {
    const {thumbnail} = await processPhoto(await createImage(1280, 960).jpeg().toBuffer());

    expect(await sharp(thumbnail).metadata()).toMatchObject({width: 256, height: 256});
  });

  test('rotates a sideways photo upright', async () => {
    const rotatedImage = await createImage(64, 48).withMetadata({orientation: 6}).jpeg().toBuffer();

    const {photo} = await processPhoto(rotatedImage);

    expect(await sharp(photo).metadata()).toMatchObject({width: 48, height: 64});
  });

  test.each(['photo', 'thumbnail'])('keeps no metadata in the %s', async variant => {
    const geotaggedImage = await createImage()
      .withExif({IFD3: {GPSLatitudeRef: 'S', GPSLatitude: '6/1 48/1 0/1'}})
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Kariakoo</x:xmpmeta>')
      .withIccProfile('p3')
      .jpeg()
      .toBuffer();

    const {exif, xmp, icc} = await sharp((await processPhoto(geotaggedImage))[variant]).metadata();

    expect([exif, xmp, icc]).toEqual([undefined, undefined, undefined]);
  });

  test('fills transparent pixels with white', async () => {
    const transparent = await createImage().ensureAlpha(0).png().toBuffer();

    const {photo} = await processPhoto(transparent);

    expect([...(await sharp(photo).raw().toBuffer()).subarray(0, 3)]).toEqual([255, 255, 255]);
  });

  test.each([
    ['text', 'hello'],
    ['an empty file', ''],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('refuses %s as media_not_image', async (_name, contents) => {
    await expect(processPhoto(Buffer.from(contents))).rejects.toMatchObject({
      code: 'media_not_image',
    });
  });

  test.each([
    ['jpeg', 20],
    ['jpeg', 10_000],
    ['png', 10_000],
    ['webp', 10_000],
  ])('refuses a %s cut at byte %i as media_corrupt', async (format, byteCount) => {
    const truncated = (await createNoise().toFormat(format).toBuffer()).subarray(0, byteCount);

    await expect(processPhoto(truncated)).rejects.toMatchObject({code: 'media_corrupt'});
  });

  test('refuses a progressive image with four channels at 40 megapixels', async () => {
    const jpeg = await createImage().toColourspace('cmyk').jpeg({progressive: true}).toBuffer();
    const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc2]));
    jpeg.writeUInt16BE(4000, frameHeaderOffset + 5);
    jpeg.writeUInt16BE(10_000, frameHeaderOffset + 7);

    await expect(processPhoto(jpeg)).rejects.toMatchObject({code: 'media_too_many_pixels'});
  });

  test('refuses more than 50 megapixels from the header alone', async () => {
    const jpeg = await createImage().jpeg().toBuffer();
    const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(5001, frameHeaderOffset + 5);
    jpeg.writeUInt16BE(10_000, frameHeaderOffset + 7);

    await expect(processPhoto(jpeg)).rejects.toMatchObject({code: 'media_too_many_pixels'});
  });
});
