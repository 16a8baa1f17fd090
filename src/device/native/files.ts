import {writeFile} from '@dr.pogodin/react-native-fs';
import type {Files} from '../types';
import {
  createTemporaryPath,
  downloadToPath,
  DRAFT_DIRECTORY,
  PHOTO_CACHE_DIRECTORY,
  removeIfPresent,
  TEMPORARY_DIRECTORY,
  toFileUri,
} from './fileSystem';

export const files: Files = {
  async writeTemporary({fileName, mimeType, contents, encoding}) {
    const path = await createTemporaryPath(fileName);
    await writeFile(path, contents, encoding);
    return {uri: toFileUri(path), fileName, mimeType};
  },

  async downloadTemporary({fileName, mimeType, url, headers}) {
    const path = await createTemporaryPath(fileName);
    await downloadToPath(url, path, headers);
    return {uri: toFileUri(path), fileName, mimeType};
  },

  createUploadPart: async uri => ({uri, name: 'photo.jpg', type: 'image/jpeg'}),

  async clearAll() {
    await Promise.all(
      [DRAFT_DIRECTORY, PHOTO_CACHE_DIRECTORY, TEMPORARY_DIRECTORY].map(removeIfPresent),
    );
  },
};
