export const MAX_PHOTO_EDGE_PX = 1280;
export const JPEG_QUALITY = 0.7;

export interface PhotoSize {
  width: number;
  height: number;
}

/** Scales the longer edge down to `MAX_PHOTO_EDGE_PX`, and leaves a smaller photo at its size. */
export function fitPhotoSize({width, height}: PhotoSize): PhotoSize {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(width, height));
  const scaleEdge = (edge: number) => Math.max(1, Math.round(edge * scale));
  return {width: scaleEdge(width), height: scaleEdge(height)};
}
