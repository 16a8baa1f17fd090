import {fitPhotoSize, JPEG_QUALITY} from '../../src/device/photoSize';

/** Resolves to the object URL of a resized JPEG. Rejects when `uri` is not an image. */
export async function encodeJpeg(uri: string): Promise<string> {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const {width, height} = fitPhotoSize({width: image.naturalWidth, height: image.naturalHeight});
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY});
  return URL.createObjectURL(jpeg);
}
