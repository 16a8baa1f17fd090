import {clear, createStore, del, entries, set} from 'idb-keyval';
import {v4 as createUuid} from 'uuid';
import {DownloadError} from '../../src/device/DownloadError';
import type {DraftPhotos, Files, PhotoCache} from '../../src/device/types';

async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, {headers});
  if (response.status !== 200) {
    throw new DownloadError(response.status);
  }
  return response.blob();
}

/** Blobs in IndexedDB, each with an object URL that is valid until the page reloads. */
async function openBlobStore(databaseName: string) {
  const store = createStore(databaseName, 'blobs');
  const storedBlobs = await entries<string, Blob>(store);
  const uris = new Map(storedBlobs.map(([key, blob]) => [key, URL.createObjectURL(blob)]));

  return {
    findUri: (key: string) => uris.get(key) ?? null,
    async copy(key: string, sourceUrl: string) {
      const blob = await fetchBlob(sourceUrl);
      await set(key, blob, store);
      const uri = URL.createObjectURL(blob);
      uris.set(key, uri);
      return uri;
    },
    async remove(key: string) {
      uris.delete(key);
      await del(key, store);
    },
    async clear() {
      uris.clear();
      await clear(store);
    },
  };
}

export async function createPreviewFiles() {
  const draftStore = await openBlobStore('kabidhi-draft-photos');
  const cacheStore = await openBlobStore('kabidhi-photo-cache');

  const draftPhotos: DraftPhotos = {
    async save(uri) {
      const fileName = `${createUuid()}.jpg`;
      await draftStore.copy(fileName, uri);
      return fileName;
    },
    // As on a phone, an absent file has a URI that fails to load.
    getUri: fileName => draftStore.findUri(fileName) ?? `blob:${location.origin}/${fileName}`,
    remove: draftStore.remove,
  };

  const photoCache: PhotoCache = {
    findUri: async cacheKey => cacheStore.findUri(cacheKey),
    download: cacheStore.copy,
    async save(cacheKey, uri) {
      await cacheStore.copy(cacheKey, uri);
    },
  };

  const files: Files = {
    async writeTemporary({contents, encoding, ...file}) {
      const blob =
        encoding === 'base64'
          ? await fetchBlob(`data:${file.mimeType};base64,${contents}`)
          : new Blob([contents], {type: file.mimeType});
      return {...file, uri: URL.createObjectURL(blob)};
    },
    async downloadTemporary({url, headers, ...file}) {
      return {...file, uri: URL.createObjectURL(await fetchBlob(url, headers))};
    },
    createUploadPart: async uri =>
      new File([await fetchBlob(uri)], 'photo.jpg', {type: 'image/jpeg'}),
    async clearAll() {
      await Promise.all([draftStore.clear(), cacheStore.clear()]);
    },
  };

  return {draftPhotos, photoCache, files};
}
