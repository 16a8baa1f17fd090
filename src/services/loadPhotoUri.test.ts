import {failWithNetworkError} from '../../test/createFakeApi';
import {createTestStore} from '../../test/createTestStore';
import {loadPhotoUri} from './loadPhotoUri';

const URL_ROUTE = 'GET /media/:key/url';
const signedUrls = {url: 'signed-photo', thumbnailUrl: 'signed-thumbnail', expiresInSeconds: 300};

async function createPhotoLoader() {
  const app = await createTestStore({responses: {[URL_ROUTE]: signedUrls}});
  async function readPhoto(variant) {
    return app.controls.fileContents.get(await app.store.dispatch(loadPhotoUri('key-1', variant)));
  }
  return {...app, readPhoto};
}

describe('loadPhotoUri', () => {
  test('downloads the full photo although its thumbnail is cached', async () => {
    const {readPhoto} = await createPhotoLoader();

    expect([await readPhoto('thumbnail'), await readPhoto('full')]).toEqual([
      'signed-thumbnail',
      'signed-photo',
    ]);
  });

  test('uses a cached full photo as the thumbnail', async () => {
    const {readPhoto} = await createPhotoLoader();
    await readPhoto('full');

    expect(await readPhoto('thumbnail')).toBe('signed-photo');
  });

  test('loads a cached photo without a connection', async () => {
    const {readPhoto, setResponse} = await createPhotoLoader();
    await readPhoto('thumbnail');
    setResponse(URL_ROUTE, failWithNetworkError);

    expect(await readPhoto('thumbnail')).toBe('signed-thumbnail');
  });

  test('downloads once for concurrent callers', async () => {
    const {readPhoto, device} = await createPhotoLoader();
    const download = jest.spyOn(device.photoCache, 'download');

    await Promise.all([readPhoto('thumbnail'), readPhoto('thumbnail')]);

    expect(download).toHaveBeenCalledTimes(1);
  });

  test('asks for a new signed URL after a failed download', async () => {
    const {readPhoto, device, setResponse} = await createPhotoLoader();
    jest.spyOn(device.photoCache, 'download').mockRejectedValueOnce(new Error('Timeout'));
    await expect(readPhoto('full')).rejects.toThrow('Timeout');
    setResponse(URL_ROUTE, {...signedUrls, url: 'newer-photo'});

    expect(await readPhoto('full')).toBe('newer-photo');
  });
});
