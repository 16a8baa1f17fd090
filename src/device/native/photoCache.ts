import {copyFile, exists, mkdir, moveFile, readDir} from '@dr.pogodin/react-native-fs';
import type {PhotoCache} from '../types';
import {
  createTemporaryPath,
  downloadToPath,
  PHOTO_CACHE_DIRECTORY,
  removeIfPresent,
  toFileUri,
} from './fileSystem';

const MAX_CACHE_BYTES = 50_000_000;

/** Escapes with `_`, because an image loader would decode a `%` in the file's URI. */
function getPath(cacheKey: string): string {
  const name = cacheKey.replace(/[^a-zA-Z0-9-]/g, character => `_${character.charCodeAt(0)}_`);
  return `${PHOTO_CACHE_DIRECTORY}/${name}.jpg`;
}

async function evictOldestPhotos(): Promise<void> {
  const entries = await readDir(PHOTO_CACHE_DIRECTORY);
  entries.sort((first, second) => Number(second.mtime) - Number(first.mtime));
  let totalBytes = 0;
  for (const entry of entries) {
    totalBytes += entry.size;
    if (totalBytes > MAX_CACHE_BYTES) {
      await removeIfPresent(entry.path);
    }
  }
}

/** Writes outside the cache and then renames, so that a partial file is never a cache hit. */
async function addPhoto(cacheKey: string, writePhoto: (path: string) => Promise<void>) {
  const temporaryPath = await createTemporaryPath('photo.jpg');
  await writePhoto(temporaryPath);

  const path = getPath(cacheKey);
  await mkdir(PHOTO_CACHE_DIRECTORY);
  try {
    await moveFile(temporaryPath, path);
  } catch (error) {
    // iOS refuses to overwrite the file that a concurrent call stored for the same key.
    if (!(await exists(path))) {
      throw error;
    }
  }
  await evictOldestPhotos();
  return toFileUri(path);
}

export const photoCache: PhotoCache = {
  async findUri(cacheKey) {
    const path = getPath(cacheKey);
    return (await exists(path)) ? toFileUri(path) : null;
  },
  download: (cacheKey, url) => addPhoto(cacheKey, path => downloadToPath(url, path)),
  async save(cacheKey, uri) {
    await addPhoto(cacheKey, path => copyFile(uri, path));
  },
};
