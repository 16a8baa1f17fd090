import type {MediaStorage} from '../../gateways/mediaStorage.ts';

export const mediaVariants = ['photo', 'thumbnail'] as const;
export type MediaVariant = (typeof mediaVariants)[number];

/** The two-character directory keeps each one small on disk. */
function getStoragePath(key: string, variant: MediaVariant): string {
  return `${key.slice(0, 2)}/${key}.${variant}.jpg`;
}

/** Resolves to the JPEG, or to null when it is deleted. The caller checks who may see `key`. */
export function readMediaFile(
  mediaStorage: MediaStorage,
  key: string,
  variant: MediaVariant = 'photo',
): Promise<Buffer | null> {
  return mediaStorage.read(getStoragePath(key, variant));
}

export async function writeMediaFiles(
  mediaStorage: MediaStorage,
  key: string,
  files: Record<MediaVariant, Buffer>,
): Promise<void> {
  await Promise.all(
    mediaVariants.map(variant => mediaStorage.write(getStoragePath(key, variant), files[variant])),
  );
}

export async function deleteMediaFiles(mediaStorage: MediaStorage, key: string): Promise<void> {
  await Promise.all(
    mediaVariants.map(variant => mediaStorage.delete(getStoragePath(key, variant))),
  );
}
