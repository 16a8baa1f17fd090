import {open} from 'node:fs/promises';
import fastq from 'fastq';
import sharp from 'sharp';
import {ApiError} from '../../errors.ts';

const MAX_INPUT_PIXELS = 50_000_000;
const MAX_PROGRESSIVE_SAMPLES = 3 * MAX_INPUT_PIXELS;
const LARGE_INPUT_PIXELS = 4_000_000;
const MAX_PHOTO_EDGE_PX = 1280;
const THUMBNAIL_EDGE_PX = 256;
const SIGNATURE_LENGTH = 12;
// JPEG, PNG and WebP. Checking first keeps untrusted input away from sharp's other decoders.
const SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// Each input is decoded once, so the cache would only hold memory and open files.
sharp.cache(false);

// A 50-megapixel progressive JPEG takes 300 MB to decode, so large inputs go one at a time.
// Photos that the app has already resized have their own queue and never wait behind them.
const largeInputQueue = fastq.promise(encodePhoto, 1);
const smallInputQueue = fastq.promise(encodePhoto, 2);

/** The bytes of an image, or the path of a file that holds them. */
export type PhotoInput = Buffer | string;

export interface ProcessedPhoto {
  photo: Buffer;
  thumbnail: Buffer;
}

/** Re-encodes `input` as an upright JPEG without metadata, with a square thumbnail. */
export async function processPhoto(input: PhotoInput): Promise<ProcessedPhoto> {
  if (!SIGNATURE_PATTERN.test((await readSignature(input)).toString('hex'))) {
    throw new ApiError('media_not_image', {field: 'file'});
  }
  const {width, height, channels, isProgressive} = await sharp(input, {limitInputPixels: false})
    .metadata()
    .catch(rejectCorruptImage);
  const pixelCount = width * height;
  // A progressive image is decoded whole, so a fourth channel counts towards its limit.
  const sampleCount = isProgressive ? pixelCount * channels : 0;
  if (pixelCount > MAX_INPUT_PIXELS || sampleCount > MAX_PROGRESSIVE_SAMPLES) {
    throw new ApiError('media_too_many_pixels', {field: 'file'});
  }
  const queue = pixelCount > LARGE_INPUT_PIXELS ? largeInputQueue : smallInputQueue;
  return queue.push(input);
}

async function encodePhoto(input: PhotoInput): Promise<ProcessedPhoto> {
  // Phone cameras write harmless irregularities that raise warnings; truncation is an error.
  const photo = await sharp(input, {autoOrient: true, failOn: 'error'})
    .resize(MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality: 75})
    .toBuffer()
    .catch(rejectCorruptImage);
  const thumbnail = await sharp(photo)
    .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX)
    .jpeg({quality: 70})
    .toBuffer();
  return {photo, thumbnail};
}

async function readSignature(input: PhotoInput): Promise<Buffer> {
  if (typeof input !== 'string') {
    return input.subarray(0, SIGNATURE_LENGTH);
  }
  const file = await open(input);
  try {
    return (await file.read({buffer: Buffer.alloc(SIGNATURE_LENGTH)})).buffer;
  } finally {
    await file.close();
  }
}

function rejectCorruptImage(): never {
  throw new ApiError('media_corrupt', {field: 'file'});
}
