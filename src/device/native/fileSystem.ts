import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {v4 as createUuid} from 'uuid';
import {DownloadError} from '../DownloadError';

export const DRAFT_DIRECTORY = `${DocumentDirectoryPath}/draft-photos`;
export const PHOTO_CACHE_DIRECTORY = `${CachesDirectoryPath}/photos`;
/** Inside the cache directory, the only private one that Android's share provider exposes. */
export const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/temporary`;

const IDLE_TIMEOUT_MS = 30_000;

export function toFileUri(path: string): string {
  return `file://${path}`;
}

export async function removeIfPresent(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

/** Each file has its own directory, so that it keeps `fileName` without a collision. */
export async function createTemporaryPath(fileName: string): Promise<string> {
  const directory = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
  await mkdir(directory);
  return `${directory}/${fileName.replace(/[^\w.-]/g, '_')}`;
}

/** Moves a library's output into `TEMPORARY_DIRECTORY`, which sign-out and each launch delete. */
export async function moveToTemporaryDirectory(uri: string): Promise<string> {
  const path = await createTemporaryPath(uri.slice(uri.lastIndexOf('/') + 1));
  await moveFile(uri, path);
  return toFileUri(path);
}

export function downloadToPath(
  url: string,
  path: string,
  headers?: Record<string, string>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
      // After an interruption iOS calls this and leaves the library's promise pending.
      resumable: () => reject(new Error('Download interrupted')),
    }).promise.then(
      ({statusCode}) => (statusCode === 200 ? resolve() : reject(new DownloadError(statusCode))),
      reject,
    );
  });
}
