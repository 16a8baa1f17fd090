import {DownloadError} from '../../src/device/DownloadError';
import type {DraftPhotos, Files, PhotoCache} from '../../src/device/types';

const getDraftUri = (fileName: string) => `file:///drafts/${fileName}`;
const getCacheUri = (cacheKey: string) => `file:///cache/${cacheKey}`;

export function createMemoryFiles() {
  /** The contents of every file, by URI. */
  const fileContents = new Map<string, string>();
  let photoCount = 0;
  let draftCount = 0;

  function writeFile(uri: string, contents: string): string {
    fileContents.set(uri, contents);
    return uri;
  }

  function copyFile(sourceUri: string, destinationUri: string): void {
    writeFile(destinationUri, fileContents.get(sourceUri) ?? sourceUri);
  }

  function createPhoto(source: string): string {
    photoCount += 1;
    return writeFile(`file:///temporary/${source}-${photoCount}.jpg`, `${source} photo`);
  }

  const draftPhotos: DraftPhotos = {
    async save(uri) {
      draftCount += 1;
      const fileName = `draft-${draftCount}.jpg`;
      copyFile(uri, getDraftUri(fileName));
      return fileName;
    },
    getUri: getDraftUri,
    async remove(fileName) {
      fileContents.delete(getDraftUri(fileName));
    },
  };

  const photoCache: PhotoCache = {
    findUri: async cacheKey =>
      fileContents.has(getCacheUri(cacheKey)) ? getCacheUri(cacheKey) : null,
    download: async (cacheKey, url) => writeFile(getCacheUri(cacheKey), url),
    save: async (cacheKey, uri) => copyFile(uri, getCacheUri(cacheKey)),
  };

  const files: Files = {
    async writeTemporary({fileName, mimeType, contents}) {
      return {uri: writeFile(`file:///temporary/${fileName}`, contents), fileName, mimeType};
    },
    async downloadTemporary({url, headers, ...file}) {
      const response = await fetch(url, {headers});
      if (response.status !== 200) {
        throw new DownloadError(response.status);
      }
      return files.writeTemporary({...file, contents: await response.text(), encoding: 'utf8'});
    },
    createUploadPart: async uri => ({uri, name: 'photo.jpg', type: 'image/jpeg'}),
    clearAll: async () => fileContents.clear(),
  };

  return {fileContents, createPhoto, draftPhotos, photoCache, files};
}
