import {eq} from 'drizzle-orm';
import sharp from 'sharp';
import {media, type Media} from '../../db/schema/media.ts';
import type {ParcelEvent} from '../../db/schema/parcels.ts';
import type {Dependencies} from '../../dependencies.ts';
import {readMediaFile} from '../media/mediaFiles.ts';
import type {ParcelState} from '../parcels/parcelRules.ts';

const MAX_PHOTO_BYTES = 100_000;
const INITIAL_EDGE_PX = 1000;
const EDGE_REDUCTION_FACTOR = 0.75;

export interface ProofPhoto extends Media {
  /** 1-based, across the whole proof. */
  position: number;
  event: ParcelEvent;
  /** Null when storage has lost the file. */
  jpeg: Buffer | null;
}

/** A photo within the limit is returned unchanged, so its embedded bytes match its SHA-256. */
export async function reducePhoto(original: Buffer): Promise<Buffer> {
  let jpeg = original;
  let edgePx = INITIAL_EDGE_PX;
  while (jpeg.length > MAX_PHOTO_BYTES) {
    jpeg = await sharp(original)
      .resize(edgePx, edgePx, {fit: 'inside', withoutEnlargement: true})
      .jpeg({quality: 65})
      .toBuffer();
    edgePx = Math.floor(edgePx * EDGE_REDUCTION_FACTOR);
  }
  return jpeg;
}

/** In the order of the events that they belong to. */
export async function loadProofPhotos(
  {database, mediaStorage}: Dependencies,
  {parcel, events}: ParcelState,
): Promise<ProofPhoto[]> {
  const rows = await database.select().from(media).where(eq(media.parcelId, parcel.id));
  const photos = events.flatMap(event =>
    event.photoKeys
      .flatMap(key => rows.filter(row => row.key === key))
      .map(row => ({...row, event})),
  );
  return Promise.all(
    photos.map(async (photo, index) => {
      const original = await readMediaFile(mediaStorage, photo.key);
      return {...photo, position: index + 1, jpeg: original && (await reducePhoto(original))};
    }),
  );
}
